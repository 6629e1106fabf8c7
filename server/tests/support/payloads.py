"""Request bodies for the API tests and the load benchmark."""

import random
from io import BytesIO
from typing import Any

from PIL import Image, ImageDraw, ImageFilter

from app.catalog import GARMENT_TYPES, Category
from app.colors import NAMED_COLORS

# fmt: off
_T_SHIRT_OUTLINE = [
    (290, 210), (340, 245), (428, 245), (478, 210), (600, 255), (720, 420), (620, 485), (565, 410),
    (575, 830), (193, 830), (203, 410), (148, 485), (48, 420), (168, 255),
]
# fmt: on


def draw_t_shirt_photo() -> Image.Image:
    """Draw a blue T-shirt on a light floor, 768 by 1024 px, with grain like a camera's."""
    photo = Image.new("RGB", (768, 1024), "#DDD3C2")
    ImageDraw.Draw(photo).polygon(_T_SHIRT_OUTLINE, fill="#1F3A7F")
    grain = Image.frombytes("L", photo.size, random.Random(0).randbytes(768 * 1024))
    return Image.blend(photo.filter(ImageFilter.GaussianBlur(1)), grain.convert("RGB"), 0.06)


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_suggest_body(item_count: int = 3) -> dict[str, Any]:
    """Build a valid body whose first three items are a top, a bottom and shoes."""
    generator = random.Random(0)
    categories = list(Category)
    items = []
    for index in range(item_count):
        category = categories[index % len(categories)]
        garment_type = generator.choice(
            [
                entry
                for entry in GARMENT_TYPES.values()
                if entry.category == category and not entry.is_one_piece
            ]
        )
        items.append(
            {
                "id": f"item-{index}",
                "category": category,
                "type": garment_type.name,
                "colors": [generator.choice(NAMED_COLORS).hex],
                "warmth": garment_type.warmth,
                "formality": garment_type.formality,
            }
        )
    return {
        "items": items,
        "occasion": "everyday",
        "weather": {
            "tempC": 19,
            "feelsLikeC": 18,
            "precipProb": 10,
            "windKph": 8,
            "conditions": "Clear",
        },
    }
