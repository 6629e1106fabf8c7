"""The base model and field types that the API schemas share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
Level = Annotated[int, Field(ge=1, le=5)]


class ApiModel(BaseModel):
    """A model with camelCase names in JSON and snake_case names in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False, frozen=True
    )
