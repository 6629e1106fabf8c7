"""Turns mask logits into a cropped RGBA cut-out with sharp, anti-aliased edges."""

import cv2
import numpy as np

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import Region, resample_region

OUTLINE_SMOOTHING_SIGMA = 1.1
# Photo pixels.
EDGE_WIDTH = 1.5
EDGE_INSET = 0.4
RIM_WIDTH = 2
RIM_COLOR_WINDOW = 9
CROP_PADDING = 2


def render_alpha(logits: FloatArray, region: Region, photo_size: tuple[int, int]) -> ByteArray:
    """Return the alpha channel of a (width, height) photo, from `logits` that cover `region`."""
    coverage = cv2.GaussianBlur((0.5 + logits / 3).clip(0, 1), (0, 0), OUTLINE_SMOOTHING_SIGMA)
    magnification = float(np.sqrt(region.width * region.height / logits.size))
    coverage = resample_region(coverage, region, Region(0, 0, *photo_size), photo_size)
    # Near the outline, blurred coverage is linear in the distance from it.
    pixels_per_coverage = max(3 * OUTLINE_SMOOTHING_SIGMA * magnification, 2 * EDGE_WIDTH)
    gain = 255 * pixels_per_coverage / EDGE_WIDTH
    offset = 255 * (0.5 - EDGE_INSET / EDGE_WIDTH) - gain / 2
    return cv2.addWeighted(coverage, gain, coverage, 0, offset, dtype=cv2.CV_8U)


def crop_to_alpha(pixels: ByteArray, alpha: ByteArray) -> ByteArray:
    """Return RGBA cropped to `alpha`. Transparent pixels are zeroed, to hide the room."""
    left, top, width, height = cv2.boundingRect(alpha)
    window = np.s_[
        max(0, top - CROP_PADDING) : top + height + CROP_PADDING,
        max(0, left - CROP_PADDING) : left + width + CROP_PADDING,
    ]
    cutout = cv2.cvtColor(pixels[window], cv2.COLOR_RGB2RGBA)
    cutout[..., 3] = alpha[window]
    return cv2.copyTo(cutout, alpha[window])


def remove_halo(cutout: ByteArray) -> None:
    """Recolor the rim of `cutout`, which is mixed with background, from the pixels inside it."""
    alpha = cv2.extractChannel(cutout, 3)
    kernel = np.ones((2 * RIM_WIDTH - 1,) * 2, np.uint8)
    interior = cv2.erode(cv2.inRange(alpha, np.array(255), np.array(255)), kernel)
    window_sums = cv2.boxFilter(
        cv2.copyTo(cutout, interior), cv2.CV_16U, (RIM_COLOR_WINDOW,) * 2, normalize=False
    ).reshape(-1, 4)
    rim_indices = np.flatnonzero(alpha > interior)
    # A thin strap has no interior, and keeps its own color.
    rim_indices = rim_indices[window_sums[rim_indices, 3] > 0]
    rim_sums = window_sums[rim_indices]
    cutout.reshape(-1, 4)[rim_indices, :3] = np.round(rim_sums[:, :3] / rim_sums[:, 3:] * 255)


def encode_png(cutout: ByteArray) -> bytes:
    # OpenCV's defaults (one filter, run-length strategy) are its fastest settings for photos.
    return cv2.imencode(".png", cv2.cvtColor(cutout, cv2.COLOR_RGBA2BGRA))[1].tobytes()
