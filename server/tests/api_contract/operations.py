"""The API's operations, read from its OpenAPI description, and requests that are valid for them."""

import io
import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from uuid import uuid4

import hypothesis
from hypothesis import strategies
from PIL import Image

from kitcall.app import create_api

OPENAPI = create_api().openapi()

VALUES_BY_FORMAT = {
    "date": "2030-01-01",
    "date-time": "2030-01-01T09:00:00Z",
    "email": "someone@crew.example",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    description: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def path_id_names(self):
        return re.findall(r"{(\w+_id)}", self.path)

    def build_path(self, get_id):
        """`get_id` returns the id for a parameter name. Any other parameter is 0."""
        return re.sub(
            r"{(\w+)}",
            lambda match: get_id(match[1]) if match[1] in self.path_id_names else "0",
            self.path,
        )

    def build_options(self, get_id, values_by_name):
        """Return httpx options with every required field and every reference to another record."""
        builder = ValueBuilder(get_id, values_by_name)
        params = {
            parameter["name"]: builder.build_value(parameter["name"], parameter["schema"])
            for parameter in self.description.get("parameters", [])
            if parameter["in"] == "query"
            and (parameter["required"] or is_reference(parameter["name"]))
        }
        content = self.description.get("requestBody", {}).get("content", {})
        if not content:
            return {"params": params}
        [(media_type, media)] = content.items()
        body = builder.build_value("body", media["schema"])
        if media_type == "application/json":
            return {"params": params, "json": body}
        files = {
            name: ("photo.jpg", value) for name, value in body.items() if isinstance(value, bytes)
        }
        data = {name: value for name, value in body.items() if name not in files}
        return {"params": params, "data": data, "files": files}


def is_reference(field_name):
    return field_name.endswith(("Id", "Ids"))


@cache
def find_shortest_match(pattern):
    return hypothesis.find(strategies.from_regex(pattern, fullmatch=True), bool)


def build_jpeg():
    """Return a new image on each call: the id of a photo derives from its content."""
    content = io.BytesIO()
    Image.frombytes("L", (4, 4), uuid4().bytes).save(content, "JPEG")
    return content.getvalue()


@dataclass(frozen=True)
class ValueBuilder:
    get_id: Callable
    values_by_name: dict

    def build_value(self, name, schema):
        if name in self.values_by_name:
            return self.values_by_name[name]
        if "$ref" in schema:
            return self.build_value(
                name, OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
            )
        if "anyOf" in schema:
            return self.build_value(name, schema["anyOf"][0])
        if "enum" in schema:
            return schema["enum"][0]
        match schema["type"]:
            case "object":
                return {
                    field_name: self.build_value(field_name, field_schema)
                    for field_name, field_schema in schema["properties"].items()
                    if field_name in schema.get("required", []) or is_reference(field_name)
                }
            case "array":
                return [self.build_value(name.removesuffix("s"), schema["items"])]
            case "string":
                return self.build_string(name, schema)
            case "boolean":
                return True
            case _:
                return 1

    def build_string(self, name, schema):
        if "contentMediaType" in schema:
            return build_jpeg()
        if schema.get("format") == "uuid":
            return str(uuid4()) if name == "id" else self.get_id(name)
        value = VALUES_BY_FORMAT.get(schema.get("format"), "1" * max(schema.get("minLength", 1), 1))
        pattern = schema.get("pattern", "")
        return value if re.search(pattern, value) else find_shortest_match(pattern)


OPERATIONS = [
    Operation(method.upper(), path, description)
    for path, descriptions in OPENAPI["paths"].items()
    for method, description in descriptions.items()
]
