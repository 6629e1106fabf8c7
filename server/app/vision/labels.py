"""The order of the network's output classes, shared by training and inference."""

from app.colors import ColorFamily

TYPE_NAMES_BY_CATEGORY = {
    "top": (
        "t-shirt",
        "long-sleeve t-shirt",
        "tank top",
        "polo",
        "shirt",
        "blouse",
        "sweater",
        "sweatshirt",
        "hoodie",
        "cardigan",
        "dress",
        "jumpsuit",
    ),
    "bottom": ("jeans", "trousers", "sweatpants", "leggings", "shorts", "skirt"),
    "outerwear": ("jacket", "puffer jacket", "blazer", "coat", "vest"),
    "shoes": ("sneakers", "boots", "sandals", "slippers", "flats", "heels", "dress shoes"),
    "accessory": ("cap", "beanie", "hat", "bag", "sunglasses", "belt", "scarf"),
}
CATEGORY_BY_TYPE_NAME = {
    name: category for category, names in TYPE_NAMES_BY_CATEGORY.items() for name in names
}
TYPE_NAMES = tuple(CATEGORY_BY_TYPE_NAME)
NO_GARMENT_INDEX = len(TYPE_NAMES)
TYPE_CLASS_COUNT = len(TYPE_NAMES) + 1

COLOR_FAMILIES = tuple(ColorFamily)
MULTICOLOR_INDEX = len(COLOR_FAMILIES)
COLOR_CLASS_COUNT = len(COLOR_FAMILIES) + 1


def is_clothing_category(category: str) -> bool:
    """Clothing is one piece of fabric, and may be on a hanger."""
    return category not in ("shoes", "accessory")
