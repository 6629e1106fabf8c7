"""Request bodies for the API tests and the load benchmark."""

import random
from io import BytesIO
from pathlib import Path
from typing import Any

from PIL import Image, ImageFilter, ImageOps

from app.catalog import GARMENT_TYPES, Category
from app.colors import NAMED_COLORS

_DEMO_IMAGE_DIRECTORY = Path(__file__).parents[3] / "dev" / "demo" / "images"


def load_demo_garment(name: str) -> Image.Image:
    """Load a drawn garment as RGBA, cropped and scaled to fit in a 768 by 1024 px photo."""
    garment = Image.open(_DEMO_IMAGE_DIRECTORY / f"{name}.png").convert("RGBA")
    return ImageOps.contain(garment.crop(garment.getbbox()), (620, 820))


def draw_t_shirt_photo() -> Image.Image:
    """Draw a black T-shirt on a light floor, 768 by 1024 px, with grain like a camera's."""
    photo = Image.new("RGB", (768, 1024), "#DDD3C2")
    t_shirt = load_demo_garment("black-t-shirt")
    photo.paste(t_shirt, (74, 200), t_shirt)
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
            "conditions": "Clear",
        },
    }
