from typing import Any
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# The default of an update field that may be omitted but may not be null.
OMITTED: Any = None


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class CreateModel(ApiModel):
    """The body of a POST. The client may choose the id, so that it can refer to it offline."""

    id: UUID = Field(default_factory=uuid4)

    def get_values(self) -> dict[str, Any]:
        return self.model_dump(by_alias=False)


class UpdateModel(ApiModel):
    """The body of a PUT. Omitted fields stay unchanged."""

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(by_alias=False, exclude_unset=True)
