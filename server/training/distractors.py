"""Objects that appear beside a garment and do not belong in its mask."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.random import Generator

from app.vision.arrays import ByteArray, FloatArray
from training.augmentation import blend_images, build_rotation, feather_mask
from training.corrections import Polygon, get_mask_correction, read_corrected_mask
from training.dataset import LabeledPhoto, read_rgb

SKIN_TONES = np.array([(235, 190, 175), (215, 160, 135), (190, 135, 115), (115, 75, 55)])
FOREARM_LENGTH = 600


def crop_hand(photo: ByteArray, polygon: Polygon) -> ByteArray:
    """Return the hand as RGBA that points right, with its wrist extended into a forearm."""
    alpha = cv2.fillPoly(np.zeros(photo.shape[:2], np.uint8), [np.array(polygon)], 255)
    orientations = [np.rot90(np.dstack([photo, alpha]), turns) for turns in range(4)]
    # The arm enters through the side of the photo that it covers most.
    hand = max(orientations, key=lambda rgba: np.count_nonzero(rgba[:, 2, 3]))[:, 2:]
    left, top, width, height = cv2.boundingRect(hand[..., 3].copy())
    cropped_hand = hand[top : top + height, left : left + width]
    return np.pad(cropped_hand, ((0, 0), (FOREARM_LENGTH, 0), (0, 0)), mode="edge")


def warp_object(
    rgba: ByteArray, linear: FloatArray, source: FloatArray, target: FloatArray, size: int
) -> tuple[ByteArray, ByteArray]:
    """Return the pixels and alpha of `rgba` in a `size` px square, with `source` at `target`."""
    warped = cv2.warpAffine(rgba, np.column_stack([linear, target - linear @ source]), (size, size))
    return cv2.cvtColor(warped, cv2.COLOR_RGBA2RGB), feather_mask(warped[..., 3])


class DistractorGenerator:
    def __init__(self, photos: Sequence[LabeledPhoto]) -> None:
        self.clothing = [photo for photo in photos if photo.is_clothing]
        self.shoes_and_accessories = [photo for photo in photos if not photo.is_clothing]
        self.hands = [
            crop_hand(read_rgb(photo.photo_path), polygon)
            for photo in photos
            for polygon in get_mask_correction(photo).hands
        ]

    def add_neighbor(self, image: ByteArray, mask: ByteArray, rng: Generator) -> ByteArray:
        """Draw another item behind the garment, cut off by the image's border."""
        photos = self.clothing if rng.random() < 0.5 else self.shoes_and_accessories
        photo, size = photos[rng.integers(len(photos))], len(image)
        rgba = np.dstack([read_rgb(photo.photo_path), read_corrected_mask(photo)])
        scale = size / len(rgba) * rng.uniform(0.5, 1.1)
        center = rng.permutation([rng.random(), 0.5 + rng.choice((-1, 1)) * rng.uniform(0.4, 0.6)])
        pixels, alpha = warp_object(
            rgba,
            scale * build_rotation(rng.uniform(0, 2 * np.pi)),
            np.array(rgba.shape[1::-1]) / 2,
            size * center,
            size,
        )
        return blend_images(pixels, image, cv2.subtract(alpha, mask))

    def add_hand(
        self, image: ByteArray, mask: ByteArray, rng: Generator
    ) -> tuple[ByteArray, ByteArray]:
        """Draw a hand that holds the garment's edge. Return the image and the visible mask."""
        if not self.hands or not mask.any():
            return image, mask
        hand, size = self.hands[rng.integers(len(self.hands))], len(image)
        rotation = build_rotation(rng.uniform(0, 2 * np.pi))
        direction = rotation[:, 0]
        garment_points = cv2.findNonZero(mask)[::7, 0]
        nearest_point = garment_points[(garment_points @ direction).argmin()]
        scale = size * rng.uniform(0.18, 0.55) / len(hand)
        pixels, alpha = warp_object(
            hand,
            rotation * (scale, scale * rng.choice((-1, 1))),
            np.array([hand.shape[1], len(hand) / 2]),
            nearest_point + direction * size * rng.uniform(0.05, 0.25),
            size,
        )
        skin_tone = rng.dirichlet([0.5] * len(SKIN_TONES)) @ SKIN_TONES * rng.normal(1, 0.025, 3)
        gains = skin_tone / np.maximum(cv2.mean(hand, hand[..., 3].copy())[:3], 1)
        pixels = cv2.transform(pixels, np.diag(gains))
        if rng.random() < 0.3:
            return blend_images(pixels, image, cv2.subtract(alpha, mask)), mask
        return blend_images(pixels, image, alpha), cv2.subtract(mask, alpha)
