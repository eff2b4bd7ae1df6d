"""Adds the shared error body to every operation in the OpenAPI file."""

from typing import Any

FIELD_ERROR_SCHEMA = {
    "type": "object",
    "properties": {"code": {"type": "string"}, "message": {"type": "string"}},
    "required": ["code", "message"],
}
ERROR_BODY_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": FIELD_ERROR_SCHEMA},
        },
    },
    "required": ["code", "message", "fieldErrors"],
}
ERROR_RESPONSE = {
    "description": "The request was refused.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """A drf-spectacular postprocessing hook. `result` is the OpenAPI document."""
    result["components"]["schemas"]["ErrorBody"] = ERROR_BODY_SCHEMA
    result["components"]["responses"] = {"Refusal": ERROR_RESPONSE}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["4XX"] = {"$ref": "#/components/responses/Refusal"}
    return result
