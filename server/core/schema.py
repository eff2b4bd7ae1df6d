"""drf-spectacular postprocessing hooks. In each, `result` is the OpenAPI document."""

from typing import Any

from core.renderers import camelize_key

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
    """Add the shared error body to every operation."""
    result["components"]["schemas"]["ErrorBody"] = ERROR_BODY_SCHEMA
    result["components"]["responses"] = {"Refusal": ERROR_RESPONSE}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["4XX"] = {"$ref": "#/components/responses/Refusal"}
    return result


def camelize_parameters(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Name query parameters in camelCase, as the app sends them and as errors report them."""
    for operations in result["paths"].values():
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                parameter["name"] = camelize_key(parameter["name"])
    return result
