"""Conventions of the generated OpenAPI file."""

from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.errors import ERROR_TYPES

ERROR_SCHEMAS = {
    "ErrorDetail": {
        "type": "object",
        "required": ["code", "detail", "attr"],
        "properties": {
            "code": {"type": "string"},
            "detail": {"type": "string"},
            "attr": {"type": "string", "nullable": True, "description": "Such as slots.3.code"},
        },
    },
    "ErrorResponse": {
        "type": "object",
        "required": ["type", "errors"],
        "properties": {
            "type": {"type": "string", "enum": ERROR_TYPES},
            "errors": {"type": "array", "items": {"$ref": "#/components/schemas/ErrorDetail"}},
        },
    },
}
ERROR_RESPONSE = {
    "description": "The request was refused",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}
OPERATION_ID_BY_ACTION = {
    "list": "list{}s",
    "retrieve": "get{}",
    "create": "create{}",
    "update": "put{}",
    "partial_update": "update{}",
    "destroy": "delete{}",
}


class ApiSchema(AutoSchema):
    def get_operation_id(self) -> str:
        """Name viewset operations with a verb and the basename: listProducts, getProduct."""
        template = OPERATION_ID_BY_ACTION.get(getattr(self.view, "action", ""))
        if template is None:
            return super().get_operation_id()
        return template.format(getattr(self.view, "basename", "").title().replace("-", ""))


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Add the error shape to every operation. A postprocessing hook of drf-spectacular."""
    result["components"].setdefault("schemas", {}).update(ERROR_SCHEMAS)
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["4XX"] = ERROR_RESPONSE
    return result
