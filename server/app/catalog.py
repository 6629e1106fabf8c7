"""Garment types and their default attributes. The app receives them through `generate:api`."""

from dataclasses import dataclass
from enum import StrEnum


class Category(StrEnum):
    TOP = "top"
    BOTTOM = "bottom"
    SHOES = "shoes"
    OUTERWEAR = "outerwear"
    ACCESSORY = "accessory"


class Season(StrEnum):
    SPRING = "spring"
    SUMMER = "summer"
    AUTUMN = "autumn"
    WINTER = "winter"


class Occasion(StrEnum):
    EVERYDAY = "everyday"
    WORK = "work"
    SPORTS = "sports"
    DATE = "date"
    PARTY = "party"


@dataclass(frozen=True)
class GarmentType:
    """Defaults for one type of garment. `warmth` and `formality` range from 1 to 5."""

    name: str
    category: Category
    warmth: int
    formality: int
    seasons: tuple[Season, ...]
    suits_sports: bool = False
    is_one_piece: bool = False


_ALL_SEASONS = tuple(Season)
_WARM_SEASONS = (Season.SPRING, Season.SUMMER)
_COOL_SEASONS = (Season.SPRING, Season.AUTUMN, Season.WINTER)
_COLD_SEASONS = (Season.AUTUMN, Season.WINTER)
_EXCEPT_WINTER = (Season.SPRING, Season.SUMMER, Season.AUTUMN)

# The defaults make an unedited closet usable: long bottoms and closed shoes have the middle
# warmth, so they pass the ±1 warmth filter on most days, and each category of clothing has types
# that reach the formality of work (3) and party (4).
GARMENT_TYPES: dict[str, GarmentType] = {
    garment_type.name: garment_type
    for garment_type in (
        GarmentType("t-shirt", Category.TOP, 2, 2, _ALL_SEASONS, suits_sports=True),
        GarmentType("long-sleeve t-shirt", Category.TOP, 3, 2, _ALL_SEASONS, suits_sports=True),
        GarmentType("tank top", Category.TOP, 1, 1, _WARM_SEASONS, suits_sports=True),
        GarmentType("polo", Category.TOP, 2, 3, _EXCEPT_WINTER, suits_sports=True),
        GarmentType("shirt", Category.TOP, 2, 4, _ALL_SEASONS),
        GarmentType("blouse", Category.TOP, 2, 4, _ALL_SEASONS),
        GarmentType("sweater", Category.TOP, 4, 3, _COOL_SEASONS),
        GarmentType("cardigan", Category.TOP, 4, 3, _COOL_SEASONS),
        GarmentType("sweatshirt", Category.TOP, 4, 2, _COOL_SEASONS, suits_sports=True),
        GarmentType("hoodie", Category.TOP, 4, 1, _COOL_SEASONS, suits_sports=True),
        GarmentType("dress", Category.TOP, 2, 4, _ALL_SEASONS, is_one_piece=True),
        GarmentType("jumpsuit", Category.TOP, 2, 3, _ALL_SEASONS, is_one_piece=True),
        GarmentType("jeans", Category.BOTTOM, 3, 3, _ALL_SEASONS),
        GarmentType("trousers", Category.BOTTOM, 3, 4, _ALL_SEASONS),
        GarmentType("sweatpants", Category.BOTTOM, 3, 1, _ALL_SEASONS, suits_sports=True),
        GarmentType("leggings", Category.BOTTOM, 3, 1, _ALL_SEASONS, suits_sports=True),
        GarmentType("shorts", Category.BOTTOM, 1, 2, _WARM_SEASONS, suits_sports=True),
        GarmentType("skirt", Category.BOTTOM, 2, 4, _ALL_SEASONS),
        GarmentType("sneakers", Category.SHOES, 3, 2, _ALL_SEASONS, suits_sports=True),
        GarmentType("dress shoes", Category.SHOES, 3, 4, _ALL_SEASONS),
        GarmentType("heels", Category.SHOES, 3, 4, _ALL_SEASONS),
        GarmentType("flats", Category.SHOES, 3, 3, _EXCEPT_WINTER),
        GarmentType("boots", Category.SHOES, 4, 3, _COOL_SEASONS),
        GarmentType("sandals", Category.SHOES, 1, 2, _WARM_SEASONS),
        GarmentType("slippers", Category.SHOES, 1, 1, _WARM_SEASONS),
        GarmentType("jacket", Category.OUTERWEAR, 3, 3, _ALL_SEASONS),
        GarmentType("blazer", Category.OUTERWEAR, 3, 4, _ALL_SEASONS),
        GarmentType("coat", Category.OUTERWEAR, 4, 4, _COOL_SEASONS),
        GarmentType("puffer jacket", Category.OUTERWEAR, 5, 2, _COLD_SEASONS, suits_sports=True),
        GarmentType("vest", Category.OUTERWEAR, 3, 2, _COOL_SEASONS, suits_sports=True),
        GarmentType("cap", Category.ACCESSORY, 2, 1, _EXCEPT_WINTER, suits_sports=True),
        GarmentType("hat", Category.ACCESSORY, 2, 3, _EXCEPT_WINTER),
        GarmentType("beanie", Category.ACCESSORY, 5, 2, _COLD_SEASONS, suits_sports=True),
        GarmentType("scarf", Category.ACCESSORY, 4, 3, _COLD_SEASONS),
        GarmentType("bag", Category.ACCESSORY, 3, 3, _ALL_SEASONS),
        GarmentType("belt", Category.ACCESSORY, 3, 3, _ALL_SEASONS),
        GarmentType("sunglasses", Category.ACCESSORY, 1, 3, _WARM_SEASONS, suits_sports=True),
    )
}
