import numpy as np
import pytest
from PIL import Image, ImageDraw

LABELS_BY_COLLECTION = {
    "garments": (
        "image,split,contributor,category,type,color,mask_quality\n"
        "first,train,1,top,shirt,red,agreed\n"
        "second,validation,2,bottom,jeans,blue,agreed\n"
    ),
    "accessories": (
        "image,split,category,type\nfirst,train,accessory,bag\nsecond,validation,accessory,belt\n"
    ),
}


@pytest.fixture
def data_directory(tmp_path):
    """One training and one validation photo per collection, and six textures."""
    mask = Image.new("L", (200, 260))
    ImageDraw.Draw(mask).ellipse((40, 60, 170, 220), fill=255)
    photo = Image.new("RGB", mask.size, "tan")
    photo.paste("red", mask=mask)
    for collection, labels in LABELS_BY_COLLECTION.items():
        directory = tmp_path / collection
        (directory / "photos").mkdir(parents=True)
        (directory / "masks").mkdir()
        (directory / "labels.csv").write_text(labels)
        for name in ("first", "second"):
            photo.save(directory / "photos" / f"{name}.jpg")
            mask.save(directory / "masks" / f"{name}.png")
    (tmp_path / "textures").mkdir()
    for index in range(6):
        pixels = np.random.default_rng(index).integers(256, size=(64, 64, 3), dtype=np.uint8)
        Image.fromarray(pixels).save(tmp_path / "textures" / f"texture-{index}.jpg")
    return tmp_path
