"""Removes fragments and holes from a predicted mask, and judges whether it is plausible."""

import cv2
import numpy as np

from app.vision.arrays import ByteArray, FloatArray
from app.vision.hanger import remove_hanger_hook
from app.vision.labels import is_clothing_category

# Shares of the largest component's area. A pair of shoes is two components.
MIN_COMPONENT_SHARE = 0.3
MIN_PAIRED_COMPONENT_SHARE = 0.12
# Shares of the garment's area.
MAX_SPECK_HOLE_SHARE = 0.0008
MAX_UNCERTAIN_SHARE = 0.3
# A hole is kept only if its mean logit is below this, as in the gap between a sleeve and the body.
CONFIDENT_HOLE_LOGIT = -2.0
CONFIDENT_GARMENT_LOGIT = 1.5
CORRECTED_LOGIT = 8.0
# The segmenter is unsure about thin heels and straps, which are worse to lose than to widen.
SHOE_LOGIT_OFFSET = 0.7


def keep_main_components(mask: ByteArray, min_share: float) -> ByteArray:
    """Keep the components of `mask` (0 or 1) with at least `min_share` of the largest's area."""
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask)
    areas = statistics[:, cv2.CC_STAT_AREA].copy()
    areas[0] = 0
    is_kept = areas >= max(1, min_share * areas.max())
    kept_mask: ByteArray = is_kept.astype(np.uint8).take(np.asarray(labels, np.intp))
    return kept_mask


def fill_spurious_holes(mask: ByteArray, logits: FloatArray) -> ByteArray:
    """Fill the holes of `mask` (0 or 1) that are tiny or that the model is unsure about."""
    contours, hierarchy = cv2.findContours(mask, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    max_speck_area = MAX_SPECK_HOLE_SHARE * cv2.countNonZero(mask)
    filled_mask = mask.copy()
    for index, contour in enumerate(contours):
        if hierarchy[0, index, 3] < 0:
            continue
        left, top, width, height = cv2.boundingRect(contour)
        window = np.s_[top : top + height, left : left + width]
        outline = np.zeros((height, width), np.uint8)
        cv2.drawContours(outline, [contour], 0, 1, cv2.FILLED, offset=(-left, -top))
        is_hole = outline > mask[window]
        if is_hole.sum() <= max_speck_area or logits[window][is_hole].mean() > CONFIDENT_HOLE_LOGIT:
            filled_mask[window][is_hole] = 1
    return filled_mask


def clean_mask_logits(logits: FloatArray, category: str) -> FloatArray:
    """Return `logits` with fragments and hanger hooks set low, and spurious holes set high."""
    if category == "shoes":
        logits = logits + SHOE_LOGIT_OFFSET
    predicted_mask = (logits > 0).astype(np.uint8)
    is_clothing = is_clothing_category(category)
    mask = keep_main_components(
        remove_hanger_hook(predicted_mask) if is_clothing else predicted_mask,
        MIN_COMPONENT_SHARE if is_clothing else MIN_PAIRED_COMPONENT_SHARE,
    )
    mask = fill_spurious_holes(mask, logits)
    # Logits next to the outline are kept, because they locate it to a fraction of a pixel.
    kernel = np.ones((3, 3), np.uint8)
    cleaned_logits = logits.copy()
    cleaned_logits[(cv2.dilate(mask, kernel) == 0) | (predicted_mask > mask)] = -CORRECTED_LOGIT
    cleaned_logits[(cv2.erode(mask, kernel) == 1) | (predicted_mask < mask)] = CORRECTED_LOGIT
    return cleaned_logits


def is_mask_plausible(logits: FloatArray) -> bool:
    """Return False for an empty mask, or one with a large area that could be either class."""
    garment_area = np.count_nonzero(logits > 0)
    uncertain_area = np.count_nonzero(np.abs(logits) < CONFIDENT_GARMENT_LOGIT)
    return bool(uncertain_area < MAX_UNCERTAIN_SHARE * garment_area)
