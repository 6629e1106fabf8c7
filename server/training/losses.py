"""Loss terms for masks, types and colors."""

import torch
from torch import Tensor
from torch.nn import functional

from app.vision.labels import CATEGORY_BY_TYPE_NAME, NO_GARMENT_INDEX, TYPE_NAMES_BY_CATEGORY

OUTLINE_WEIGHT = 3

_CATEGORIES = list(TYPE_NAMES_BY_CATEGORY)
CATEGORY_INDEX_BY_TYPE = torch.tensor(
    [*map(_CATEGORIES.index, CATEGORY_BY_TYPE_NAME.values()), len(_CATEGORIES)]
)


def compute_mask_loss(logits: Tensor, masks: Tensor) -> Tensor:
    """Cross-entropy that stresses outlines and thin parts, plus soft IoU."""
    axes = (1, 2, 3)
    targets = functional.avg_pool2d(masks, masks.shape[-1] // logits.shape[-1])
    probabilities = logits.sigmoid()
    neighborhood = functional.interpolate(
        functional.avg_pool2d(targets, 8, ceil_mode=True), targets.shape[2:], mode="bilinear"
    )
    weights = 1 + OUTLINE_WEIGHT * (neighborhood - targets).abs()

    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets, weights)
    intersection = (weights * probabilities * targets).mean(axes)
    union = (weights * (probabilities + targets)).mean(axes) - intersection
    iou_loss = 1 - (intersection + 0.01) / (union + 0.01)
    return cross_entropy + (iou_loss * weights.mean(axes)).mean()


def compute_class_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Smoothed cross-entropy with distributions. A row of zeros adds nothing to the mean."""
    losses = functional.cross_entropy(logits, targets, reduction="none", label_smoothing=0.05)
    return (losses * targets.sum(1)).mean()


def compute_category_loss(type_logits: Tensor, type_targets: Tensor) -> Tensor:
    """Negative log of the right category's probability, or any garment's when it is unlabeled."""
    is_labeled = type_targets.any(1, keepdim=True)
    target_categories = CATEGORY_INDEX_BY_TYPE[type_targets.argmax(1)]
    is_same_category = target_categories[:, None] == CATEGORY_INDEX_BY_TYPE
    is_garment = torch.arange(type_logits.shape[1]) != NO_GARMENT_INDEX
    is_accepted = torch.where(is_labeled, is_same_category, is_garment)
    return -(type_logits.softmax(1) * is_accepted).sum(1).clamp(min=1e-8).log().mean()
