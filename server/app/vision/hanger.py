"""Removal of a hanger's hook from a garment mask."""

import cv2
import numpy as np

from app.vision.arrays import ByteArray

# Fractions of the garment's bounding box.
MAX_HOOK_WIDTH = 0.2
MIN_HOOK_HEIGHT = 0.02
MAX_HOOK_HEIGHT = 0.25
MAX_HOOK_THICKNESS = 0.06
# Mean thickness over height. The tip of a collar or a hood is about as thick as it is high.
MAX_HOOK_ASPECT_RATIO = 0.6


def remove_hanger_hook(mask: ByteArray) -> ByteArray:
    """Return binary `mask` without a single thin protrusion at its top.

    Shoulder straps are kept because a pair of them spans more than `MAX_HOOK_WIDTH`.
    """
    left, top, width, height = cv2.boundingRect(mask)
    if width == 0:
        return mask
    rows = mask[top : top + height, left : left + width] > 0
    row_extents = width - rows[:, ::-1].argmax(axis=1) - rows.argmax(axis=1)
    is_wide_row = rows.any(axis=1) & (row_extents > MAX_HOOK_WIDTH * width)
    hook_height = int(is_wide_row.argmax())
    if not MIN_HOOK_HEIGHT * height <= hook_height <= MAX_HOOK_HEIGHT * height:
        return mask
    diameter = int(MAX_HOOK_THICKNESS * width) | 1
    kernel = np.ones((diameter, diameter), np.uint8)
    hook_bottom = top + hook_height
    thick_parts = cv2.morphologyEx(mask[: hook_bottom + diameter], cv2.MORPH_OPEN, kernel)
    thin_parts = mask[:hook_bottom] > thick_parts[:hook_bottom]
    _, _, _, thin_height = cv2.boundingRect(thin_parts.astype(np.uint8))
    if np.count_nonzero(thin_parts) > MAX_HOOK_ASPECT_RATIO * thin_height**2:
        return mask
    return np.vstack([thick_parts[:hook_bottom], mask[hook_bottom:]])
