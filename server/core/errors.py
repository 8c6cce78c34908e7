"""The API's error shape: {type, errors: [{code, detail, attr}]}."""

from typing import get_args

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import Error, ErrorType
from psycopg_pool import PoolTimeout
from rest_framework import exceptions, status

from core.camel_case import camelize_key

ERROR_TYPES = list(get_args(ErrorType))


class ConflictError(exceptions.APIException):
    """The request is valid but contradicts stored data. Pass a detail and a stable code."""

    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class RequestTooLargeError(exceptions.APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"


class DatabaseUnavailableError(exceptions.APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_detail = "No database connection became available in time."
    default_code = "database_unavailable"


class ApiExceptionHandler(ExceptionHandler):
    """Gives a status to the exceptions that are no defect and would otherwise become a 500."""

    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc.__cause__, PoolTimeout):
            return DatabaseUnavailableError()
        if isinstance(exc, RequestDataTooBig):
            return RequestTooLargeError(str(exc))
        if isinstance(exc, SuspiciousOperation):
            return exceptions.ParseError(str(exc))
        return super().convert_known_exceptions(exc)


class CamelCaseExceptionFormatter(ExceptionFormatter):
    """Spell each error's attr like the JSON key that it refers to."""

    def get_errors(self) -> list[Error]:
        errors = super().get_errors()
        for error in errors:
            if error.attr:
                error.attr = camelize_key(error.attr)
        return errors


def build_error_body(
    code: str, detail: str, error_type: ErrorType = "client_error"
) -> dict[str, object]:
    """Return the error shape for a response that is sent outside a DRF view."""
    return {"type": error_type, "errors": [{"code": code, "detail": detail, "attr": None}]}


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body("bad_request", "The Host header, query string or body is invalid.")
    return JsonResponse(body, status=status.HTTP_400_BAD_REQUEST)


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body("not_found", "No endpoint matches the path.")
    return JsonResponse(body, status=status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = build_error_body("error", "Server Error (500)", "server_error")
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
