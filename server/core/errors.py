"""The API's error shape: {type, errors: [{code, detail, attr}]}."""

from typing import get_args

from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.types import Error, ErrorType
from rest_framework import exceptions, status

from core.camel_case import camelize_key

ERROR_TYPES = list(get_args(ErrorType))


class ConflictError(exceptions.APIException):
    """The request is valid but contradicts stored data. Pass a detail and a stable code."""

    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class CamelCaseExceptionFormatter(ExceptionFormatter):
    """Spell each error's attr like the JSON key that it refers to."""

    def get_errors(self) -> list[Error]:
        errors = super().get_errors()
        for error in errors:
            if error.attr:
                error.attr = camelize_key(error.attr)
        return errors


def build_client_error(code: str, detail: str) -> dict[str, object]:
    """Return the error shape for a response that is sent outside a DRF view."""
    return {"type": "client_error", "errors": [{"code": code, "detail": detail, "attr": None}]}


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = build_client_error("not_found", "No endpoint matches the path.")
    return JsonResponse(error, status=status.HTTP_404_NOT_FOUND)
