"""Reads operations and their input fields from openapi.yaml."""

import schemathesis
from django.conf import settings

API_SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
# Otherwise an invalid request could lack its token, and get no further than a 401.
API_SCHEMA.config.generation.update(with_security_parameters=False)

# Maps an operation, such as "GET /visits", to its definition.
OPERATIONS = {
    f"{method.upper()} {path}": definition
    for path, definitions in API_SCHEMA.raw_schema["paths"].items()
    for method, definition in definitions.items()
}


def list_input_fields(*json_types):
    """Return `(operation, field)` for each query parameter and body field of `json_types`.

    `field` is a dotted path, as in an error body: `concerns.0.text`.
    """
    return [
        (operation, ".".join(path))
        for operation, definition in OPERATIONS.items()
        for path, schema in _walk_schema(_get_input_schema(definition))
        if schema["type"] in json_types and schema.get("format") != "binary"
    ]


def _get_input_schema(definition):
    if "requestBody" in definition:
        [content] = definition["requestBody"]["content"].values()
        return content["schema"]
    parameters = [item for item in definition.get("parameters", []) if item["in"] == "query"]
    return {"properties": {parameter["name"]: parameter["schema"] for parameter in parameters}}


def _walk_schema(schema, path=()):
    if "$ref" in schema:
        name = schema["$ref"].split("/")[-1]
        yield from _walk_schema(API_SCHEMA.raw_schema["components"]["schemas"][name], path)
    elif "properties" in schema:
        for name, property_schema in schema["properties"].items():
            yield from _walk_schema(property_schema, (*path, name))
    elif "oneOf" in schema:
        yield from _walk_schema(schema["oneOf"][0], path)
    elif "items" in schema:
        yield from _walk_schema(schema["items"], (*path, "0"))
    else:
        yield path, schema
