import pytest

from kitcall.core.body_limit import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from tests.api_contract.operations import OPENAPI, OPERATIONS

FIXED_SIZE_FORMATS = {"uuid", "date", "date-time"}
# The body limit bounds a file.
STRING_LIMIT_KEYWORDS = {"maxLength", "enum", "const", "contentMediaType"}


def is_unlimited(schema):
    match schema.get("type"):
        case "string":
            return schema.get(
                "format"
            ) not in FIXED_SIZE_FORMATS and STRING_LIMIT_KEYWORDS.isdisjoint(schema)
        case "array":
            return "maxItems" not in schema
        case "object":
            return "properties" not in schema and "maxProperties" not in schema
    return False


def find_unlimited_fields(name, schema):
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
    if is_unlimited(schema):
        yield name
    for alternative in [*schema.get("anyOf", []), *schema.get("oneOf", [])]:
        yield from find_unlimited_fields(name, alternative)
    for field_name, field_schema in schema.get("properties", {}).items():
        yield from find_unlimited_fields(f"{name}.{field_name}", field_schema)
    for keyword in ("items", "additionalProperties"):
        if isinstance(schema.get(keyword), dict):
            yield from find_unlimited_fields(f"{name}[]", schema[keyword])


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_every_request_string_and_list_has_a_limit(operation):
    parameters = operation.description.get("parameters", [])
    bodies = operation.description.get("requestBody", {}).get("content", {})
    schemas = {parameter["name"]: parameter["schema"] for parameter in parameters}
    schemas.update({media_type: body["schema"] for media_type, body in bodies.items()})

    assert [field for name in schemas for field in find_unlimited_fields(name, schemas[name])] == []


@pytest.mark.parametrize(
    ("content_type", "max_byte_count"),
    [("application/json", MAX_JSON_BODY_BYTES), ("multipart/form-data", MAX_MULTIPART_BODY_BYTES)],
)
async def test_oversized_body_is_refused(anonymous, content_type, max_byte_count):
    content = b" " * (max_byte_count + 1)

    response = await anonymous.post(
        "/items", content=content, headers={"Content-Type": content_type}
    )

    assert response.status_code == 413
