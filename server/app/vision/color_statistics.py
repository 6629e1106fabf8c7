"""The color classifier's input, shared by training and inference."""

import cv2
import numpy as np

from app.colors import convert_srgb_to_oklab
from app.vision.arrays import ByteArray, FloatArray

LIGHTNESS_BAND_COUNT = 5
THUMBNAIL_SIZE = 48
BORDER_WIDTH = 4
HIGHLIGHT_COUNT = 35
# Each band, the garment's median and mean, and the border's median and highlights.
COLOR_STATISTIC_COUNT = 4 * (LIGHTNESS_BAND_COUNT + 4) + 3


def sort_by_lightness(oklab: FloatArray) -> FloatArray:
    sorted_oklab: FloatArray = oklab[oklab[:, 0].argsort()]
    return sorted_oklab


def sample_border_pixels(photo: ByteArray) -> FloatArray:
    thumbnail = cv2.resize(photo, (THUMBNAIL_SIZE, THUMBNAIL_SIZE))
    is_interior = np.pad(np.ones((THUMBNAIL_SIZE - 2 * BORDER_WIDTH,) * 2, bool), BORDER_WIDTH)
    return convert_srgb_to_oklab(thumbnail[~is_interior] / 255)


def compute_color_statistics(garment_oklab: FloatArray, photo: ByteArray) -> FloatArray:
    """Summarize the garment's pixels, and the border of `photo`, which shows the light."""
    # Repeating the rows keeps every band non-empty for a garment of a few pixels.
    garment = sort_by_lightness(garment_oklab).repeat(LIGHTNESS_BAND_COUNT, axis=0)
    border = sort_by_lightness(sample_border_pixels(photo))
    groups = [*np.split(garment, LIGHTNESS_BAND_COUNT), garment, border, border[-HIGHLIGHT_COUNT:]]
    colors = np.array([garment.mean(axis=0), *(np.median(group, axis=0) for group in groups)])
    # The square root magnifies the faint tints that separate gray from pale blue or olive.
    root_chromas = np.sqrt(np.hypot(colors[:, 1:2], colors[:, 2:]) + 0.005)
    rows = np.hstack([colors[:, :1], colors[:, 1:] / root_chromas, root_chromas])
    return np.append(rows, np.sqrt(garment.std(axis=0))).astype(np.float32)
