from pydantic import Field

from app.catalog import Category, Season
from app.schemas.base import ApiModel, HexColor, Level


class AnalyzeResponse(ApiModel):
    """The cut-out and the detection fail independently: a failed step has null or empty fields."""

    cutout_png: str | None = Field(description="A base64 PNG, cropped to the garment.")
    category: Category | None
    type: str | None
    alternative_types: list[str] = Field(description="The next two most likely types.")
    colors: list[HexColor] = Field(description="Dominant colour first.")
    seasons: list[Season]
    warmth: Level | None
    formality: Level | None
