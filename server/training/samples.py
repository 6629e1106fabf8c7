"""Draws augmented training samples."""

from collections import Counter
from functools import cache
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import PADDING_COLOR
from app.vision.hanger import remove_hanger_hook
from app.vision.labels import COLOR_FAMILIES, NO_GARMENT_INDEX, TYPE_NAMES
from training.augmentation import (
    composite_garment,
    sample_view_matrix,
    vary_lighting,
)
from training.backgrounds import BackgroundGenerator, shift_hue
from training.dataset import (
    LabeledPhoto,
    list_texture_paths,
    read_labeled_photos,
    read_mask,
    read_rgb,
)

MISSING_LABEL = -100
EMPTY_SCENE_PROBABILITY = 0.05
COMPOSITE_PROBABILITY = 0.55
ACCESSORY_COMPOSITE_PROBABILITY = 0.92
COLOR_NAMES = (*COLOR_FAMILIES, "multi")


class Sample(NamedTuple):
    image: ByteArray
    mask: ByteArray
    has_reliable_mask: bool
    type_index: int
    color_index: int


@cache
def read_training_mask(photo: LabeledPhoto) -> ByteArray:
    mask = read_mask(photo.mask_path)
    return mask if photo.category in ("shoes", "accessory") else remove_hanger_hook(mask)


def compute_sampling_probabilities(photos: list[LabeledPhoto]) -> FloatArray:
    """Favor rare types and small contributors, since users' rooms resemble no single one."""
    type_counts = Counter(photo.type_name for photo in photos)
    contributor_counts = Counter(photo.contributor for photo in photos)
    weights = np.array(
        [
            type_counts[photo.type_name] ** -0.25 * contributor_counts[photo.contributor] ** -0.25
            for photo in photos
        ]
    )
    probabilities: FloatArray = weights / weights.sum()
    return probabilities


class SampleGenerator:
    def __init__(self, data_directory: Path) -> None:
        garments = read_labeled_photos(data_directory, "garments", "train")
        photos = garments + read_labeled_photos(data_directory, "accessories", "train")
        self.photos = [photo for photo in photos if read_training_mask(photo).any()]
        self.probabilities = compute_sampling_probabilities(self.photos)
        self.backgrounds = BackgroundGenerator(
            garments, list_texture_paths(data_directory, "train")
        )

    def draw_sample(self, size: int, is_close_up: bool, rng: Generator) -> Sample:
        """Return a `size` px sample, rendered at twice that size to avoid aliasing."""
        if rng.random() < EMPTY_SCENE_PROBABILITY:
            scene = self.backgrounds.draw_empty_scene(2 * size, rng)
            sample = Sample(
                scene, np.zeros_like(scene[..., 0]), True, NO_GARMENT_INDEX, MISSING_LABEL
            )
        else:
            photo = self.photos[rng.choice(len(self.photos), p=self.probabilities)]
            sample = self.render_garment(photo, 2 * size, is_close_up, rng)
        image = cv2.resize(sample.image, (size, size), interpolation=cv2.INTER_AREA)
        mask = cv2.resize(sample.mask, (size, size), interpolation=cv2.INTER_AREA)
        return sample._replace(image=vary_lighting(image, rng), mask=mask)

    def render_garment(
        self, photo: LabeledPhoto, size: int, is_close_up: bool, rng: Generator
    ) -> Sample:
        is_shop_picture = photo.collection == "accessories"
        image, mask = read_rgb(photo.photo_path), read_training_mask(photo)
        color_index = COLOR_NAMES.index(photo.color_name) if photo.color_name else MISSING_LABEL
        if not photo.color_name and rng.random() < (0.7 if is_shop_picture else 0.4):
            image = shift_hue(image, rng)
        if rng.random() < 0.04:
            # Flat shading resembles illustrations and heavily retouched shop pictures.
            image = cv2.medianBlur(image, 5) // 32 * 32 + 16

        matrix = sample_view_matrix(mask, size, is_close_up, rng)
        image = cv2.warpAffine(image, matrix, (size, size), borderValue=PADDING_COLOR)
        mask = cv2.warpAffine(mask, matrix, (size, size))
        probability = ACCESSORY_COMPOSITE_PROBABILITY if is_shop_picture else COMPOSITE_PROBABILITY
        if photo.has_reliable_mask and rng.random() < probability:
            # Erosion drops the rim of the original background, which would reveal the outline.
            mask = cv2.blur(cv2.erode(mask, np.ones((3, 3), np.uint8)), (3, 3))
            background = self.backgrounds.draw_background(size, rng)
            image = composite_garment(image, mask, background, rng)
        return Sample(
            image=image,
            mask=mask,
            has_reliable_mask=photo.has_reliable_mask,
            type_index=TYPE_NAMES.index(photo.type_name) if photo.type_name else MISSING_LABEL,
            color_index=color_index,
        )
