"""Draws augmented training samples."""

from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import PADDING_COLOR, halve_image
from training.augmentation import (
    composite_garment,
    feather_mask,
    flatten_shading,
    recolor_panel,
    sample_view_matrix,
    shift_hue,
    vary_lighting,
)
from training.backgrounds import BackgroundGenerator
from training.corrections import read_corrected_mask, read_training_photos
from training.dataset import LabeledPhoto, list_texture_paths, read_rgb
from training.distractors import DistractorGenerator
from training.shoe_shapes import add_heel, cut_openings
from training.targets import (
    MISSING_COLOR_TARGET,
    MISSING_TYPE_TARGET,
    NO_GARMENT_TARGET,
    build_color_target,
    build_type_target,
)

EMPTY_SCENE_PROBABILITY = 0.04
CLOSE_UP_PROBABILITY = 0.62
# Where two segmentation models disagreed, the real background is hard and worth showing often.
DISPUTED_PHOTO_WEIGHT = 2
# Shoes and hats have the most varied outlines, and the fewest photos.
SHOE_AND_HAT_WEIGHT = 1.7


class Sample(NamedTuple):
    image: ByteArray
    mask: ByteArray
    type_target: FloatArray
    color_target: FloatArray


def compute_sampling_weights(photos: Sequence[LabeledPhoto], type_exponent: float) -> FloatArray:
    """Favor rare types and small contributors, since users' rooms resemble no single one."""
    type_counts = Counter(photo.type_name for photo in photos)
    contributor_counts = Counter(photo.contributor for photo in photos)
    return np.array(
        [
            type_counts[photo.type_name] ** -type_exponent
            * contributor_counts[photo.contributor] ** -0.3
            for photo in photos
        ]
    )


def get_difficulty_weight(photo: LabeledPhoto) -> float:
    is_shoe_or_hat = photo.collection == "garments" and not photo.is_clothing
    return (1 if photo.is_mask_agreed else DISPUTED_PHOTO_WEIGHT) * (
        SHOE_AND_HAT_WEIGHT if is_shoe_or_hat else 1
    )


def choose_photo(
    photos: Sequence[LabeledPhoto], weights: FloatArray, rng: Generator
) -> LabeledPhoto:
    return photos[int(rng.choice(len(photos), p=weights / weights.sum()))]


def get_composite_probability(photo: LabeledPhoto) -> float:
    if photo.collection == "accessories":
        return 0.92
    return 0.6 if photo.is_mask_agreed else 0.3


def read_sample(photo: LabeledPhoto) -> Sample:
    image, mask = read_rgb(photo.photo_path), read_corrected_mask(photo)
    return Sample(image, mask, build_type_target(photo), build_color_target(photo))


def frame_sample(
    sample: Sample, size: int, is_close_up: bool, has_any_orientation: bool, rng: Generator
) -> Sample:
    """Return a random `size` px view of `sample`, on its own background."""
    image, mask, type_target, color_target = sample
    if rng.random() < (0.2 if color_target.any() else 0.7):
        image, color_target = shift_hue(image, rng), MISSING_COLOR_TARGET
    if rng.random() < 0.04:
        image = flatten_shading(image)
    matrix = sample_view_matrix(mask, size, is_close_up, has_any_orientation, rng)
    return Sample(
        image=cv2.warpAffine(image, matrix, (size, size), borderValue=PADDING_COLOR),
        mask=cv2.warpAffine(mask, matrix, (size, size)),
        type_target=type_target,
        color_target=color_target,
    )


def halve_sample(sample: Sample) -> Sample:
    """Samples are rendered at twice their final size to avoid aliasing."""
    return sample._replace(image=halve_image(sample.image), mask=halve_image(sample.mask))


class SampleGenerator:
    def __init__(self, data_directory: Path) -> None:
        self.photos = read_training_photos(data_directory)
        self.weights = compute_sampling_weights(self.photos, type_exponent=0.3) * [
            get_difficulty_weight(photo) for photo in self.photos
        ]
        self.backgrounds = BackgroundGenerator(
            [photo for photo in self.photos if photo.collection == "garments"],
            list_texture_paths(data_directory, "train"),
        )
        self.distractors = DistractorGenerator(self.photos)

    def draw_sample(self, size: int, rng: Generator) -> Sample:
        """Return a `size` px whole scene or close-up."""
        if rng.random() < EMPTY_SCENE_PROBABILITY:
            scene = self.backgrounds.draw_empty_scene(2 * size, rng)
            empty_mask = np.zeros_like(scene[..., 0])
            sample = Sample(scene, empty_mask, NO_GARMENT_TARGET, MISSING_COLOR_TARGET)
        else:
            photo = choose_photo(self.photos, self.weights, rng)
            sample = self.render_garment(photo, 2 * size, rng.random() < CLOSE_UP_PROBABILITY, rng)
        sample = halve_sample(sample)
        return sample._replace(image=vary_lighting(sample.image, rng))

    def render_garment(
        self, photo: LabeledPhoto, size: int, is_close_up: bool, rng: Generator
    ) -> Sample:
        sample, is_shoe = read_sample(photo), photo.category == "shoes"
        if is_shoe and rng.random() < 0.25:
            image, mask = add_heel(sample.image, sample.mask, rng)
            sample = Sample(image, mask, MISSING_TYPE_TARGET, sample.color_target)
        image, mask, type_target, color_target = frame_sample(
            sample, size, is_close_up, is_shoe, rng
        )
        if not is_shoe and rng.random() < 0.12:
            fabric = self.backgrounds.draw_fabric(size, rng) if rng.random() < 0.3 else image
            image, color_target = recolor_panel(image, mask, fabric, rng), MISSING_COLOR_TARGET
        if rng.random() < get_composite_probability(photo):
            mask = feather_mask(cut_openings(mask, rng) if is_shoe and rng.random() < 0.3 else mask)
            background = self.backgrounds.draw_background(size, rng)
            image = composite_garment(image, mask, background, rng)
        if rng.random() < (0.1 if photo.is_clothing else 0.28):
            image = self.distractors.add_neighbor(image, mask, rng)
        if rng.random() < (0.03 if photo.is_clothing else 0.25):
            image, mask = self.distractors.add_hand(image, mask, rng)
        return Sample(image, mask, type_target, color_target)
