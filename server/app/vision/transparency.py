"""Handles photos that have an alpha channel."""

import cv2
import numpy as np
from PIL import Image

from app.vision.arrays import ByteArray

# Above this share of its bounding box, the opaque area is a padded or rounded rectangular photo.
MAX_CUTOUT_FILL = 0.95
MAX_LUMA_ON_WHITE = 200


def get_existing_cutout_alpha(photo: Image.Image) -> ByteArray | None:
    """Return the alpha channel of `photo` if it already outlines an object."""
    if photo.mode != "RGBA":
        return None
    alpha = np.asarray(photo.getchannel("A"))
    opaque_mask = (alpha > 127).astype(np.uint8)
    _, _, width, height = cv2.boundingRect(opaque_mask)
    return alpha if cv2.countNonZero(opaque_mask) < MAX_CUTOUT_FILL * width * height else None


def flatten_photo(photo: Image.Image) -> ByteArray:
    """Return RGB pixels, with any transparency replaced by a contrasting background."""
    if photo.mode != "RGBA":
        return np.asarray(photo)
    mean_luma = cv2.mean(np.asarray(photo.convert("L")), np.asarray(photo.getchannel("A")))[0]
    background = Image.new("RGB", photo.size, "gray" if mean_luma > MAX_LUMA_ON_WHITE else "white")
    background.paste(photo, mask=photo)
    return np.asarray(background)
