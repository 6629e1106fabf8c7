from typing import Annotated, Self

from pydantic import Field, model_validator

from app.catalog import Category, Occasion
from app.schemas.base import ApiModel, HexColor, Level

MAX_CANDIDATE_COUNT = 5000
MAX_EXCLUDED_SET_COUNT = 500
MAX_OUTFIT_SIZE = 6

ItemId = Annotated[str, Field(min_length=1, max_length=64)]
OutfitItemIds = Annotated[list[ItemId], Field(max_length=MAX_OUTFIT_SIZE)]
Celsius = Annotated[float, Field(ge=-100, le=100)]


class CandidateItem(ApiModel):
    """A closet item that passed the app's candidate filter."""

    id: ItemId
    category: Category
    type: str = Field(max_length=40, description="A catalog type or the user's own text.")
    colors: list[HexColor] = Field(max_length=3, description="Dominant colour first.")
    warmth: Level
    formality: Level
    days_since_last_use: int | None = Field(
        default=None, ge=0, le=100_000, description="Since the last wear or daily suggestion."
    )
    favorite: bool = False


class WeatherSummary(ApiModel):
    temp_c: Celsius
    feels_like_c: Celsius
    min_feels_like_c: Celsius | None = Field(
        default=None, description="Minimum over the next 12 hours."
    )
    precip_prob: float = Field(ge=0, le=100, description="Maximum over the next 12 hours.")
    conditions: str = Field(max_length=80)


class SuggestRequest(ApiModel):
    items: list[CandidateItem] = Field(max_length=MAX_CANDIDATE_COUNT, fail_fast=True)
    occasion: Occasion
    weather: WeatherSummary
    locked_item_ids: OutfitItemIds = Field(
        default_factory=list, description="Items that the outfit must contain."
    )
    excluded_item_id_sets: list[OutfitItemIds] = Field(
        default_factory=list,
        max_length=MAX_EXCLUDED_SET_COUNT,
        description="Outfits to avoid while another valid one exists.",
    )
    warmth_offset: int = Field(
        default=0, ge=-1, le=1, description="Added to the target warmth: 1 if the user runs cold."
    )
    is_outerwear_required: bool = Field(
        default=False, description="The result of the app's outerwear rule."
    )

    @model_validator(mode="after")
    def check_item_ids(self) -> Self:
        item_ids = {item.id for item in self.items}
        if len(item_ids) != len(self.items):
            raise ValueError("items must have unique ids")
        if not item_ids.issuperset(self.locked_item_ids):
            raise ValueError("lockedItemIds must be ids from items")
        return self


class SuggestResponse(ApiModel):
    item_ids: list[str]
    reason: str = Field(description="One line, without a temperature figure.")
