"""Synthetic backgrounds for composites, and scenes that contain no garment."""

from collections.abc import Sequence
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from app.vision.arrays import ByteArray
from training.augmentation import shift_hue
from training.corrections import read_corrected_mask
from training.dataset import LabeledPhoto, read_rgb

MIN_PATCH_RADIUS = 44
MIN_PATTERN_DEVIATION = 18
MAX_ROOM_GARMENT_SHARE = 0.45
ERASED_MARGIN = 6


def crop_largest_square(photo: ByteArray, region: ByteArray) -> ByteArray | None:
    """Return the largest square of `photo` inside `region`, or None if it is too small."""
    padded_region = np.pad(region, 1)
    distances = cv2.distanceTransform(padded_region, cv2.DIST_C, 3)[1:-1, 1:-1]
    _, max_distance, _, (x, y) = cv2.minMaxLoc(distances)
    radius = int(max_distance) - 6
    if radius < MIN_PATCH_RADIUS:
        return None
    return photo[y - radius : y + radius, x - radius : x + radius].copy()


def erase_garment(photo: ByteArray, mask: ByteArray) -> ByteArray:
    """Return the room without the garment, whose area mirrors the background around it."""
    hole = cv2.dilate(mask, np.ones((ERASED_MARGIN * 2 + 1,) * 2, np.uint8)) > 0
    _, labels = cv2.distanceTransformWithLabels(
        hole.astype(np.uint8), cv2.DIST_L2, 5, labelType=cv2.DIST_LABEL_PIXEL
    )
    # Labels number the background pixels in row order, from 1.
    nearest = np.argwhere(~hole)[np.asarray(labels, np.intp) - 1]
    positions = np.moveaxis(np.indices(hole.shape), 0, -1)
    mirrored = (2 * nearest - positions).clip(0, np.subtract(hole.shape, 1))
    sources = np.where(hole[mirrored[..., 0], mirrored[..., 1], None], nearest, mirrored)
    room: ByteArray = photo[sources[..., 0], sources[..., 1]]
    return room


def tile_patch(patch: ByteArray, size: int, rng: Generator) -> ByteArray:
    """Mirror-tile `patch` over a square of `size` px, with a random rotation and scale."""
    scale = size / max(patch.shape[0], 200) * float(np.exp(rng.uniform(-0.7, 0.7)))
    angle = rng.uniform(0, 360) if rng.random() < 0.5 else 90 * rng.integers(4) + rng.normal(0, 4)
    center = rng.uniform(0, patch.shape[0], 2).tolist()
    matrix = cv2.getRotationMatrix2D(center, float(angle), scale)
    return cv2.warpAffine(patch, matrix, (size, size), borderMode=cv2.BORDER_REFLECT)


def tile_random_patch(patches: list[ByteArray], size: int, rng: Generator) -> ByteArray:
    return tile_patch(patches[rng.integers(len(patches))], size, rng)


def draw_shape_mask(size: int, center: Sequence[float], extent: float, rng: Generator) -> ByteArray:
    """Draw a rectangle or an ellipse. `center` and `extent` are fractions of `size`."""
    mask = np.zeros((size, size), np.uint8)
    box = (
        (center[0] * size, center[1] * size),
        (size * extent * rng.uniform(0.6, 1.2), size * extent * rng.uniform(0.6, 1.2)),
        rng.normal(0, 15),
    )
    if rng.random() < 0.7:
        cv2.fillConvexPoly(mask, cv2.boxPoints(box).astype(np.int32), 255)
    else:
        cv2.ellipse(mask, box, 255, cv2.FILLED)
    return mask


class BackgroundGenerator:
    """Combines textures, rooms and floors from photos, and patterned fabrics as bed sheets."""

    def __init__(self, photos: Sequence[LabeledPhoto], texture_paths: Sequence[Path]) -> None:
        self.textures = [read_rgb(path) for path in texture_paths]
        self.rooms: list[ByteArray] = []
        self.floors: list[ByteArray] = []
        self.fabrics: list[ByteArray] = []
        for photo in photos:
            pixels, mask = read_rgb(photo.photo_path), read_corrected_mask(photo)
            if not photo.is_mask_agreed and mask.mean() < 255 * MAX_ROOM_GARMENT_SHARE:
                self.rooms.append(erase_garment(pixels, mask))
            if (floor := crop_largest_square(pixels, ~mask)) is not None:
                self.floors.append(floor)
            fabric = crop_largest_square(pixels, mask)
            if fabric is not None and fabric.std(axis=(0, 1)).max() > MIN_PATTERN_DEVIATION:
                self.fabrics.append(fabric)

    def draw_fabric(self, size: int, rng: Generator) -> ByteArray:
        return tile_random_patch(self.fabrics or self.textures, size, rng)

    def draw_surface(self, size: int, rng: Generator) -> ByteArray:
        sources = (self.textures, self.floors, self.fabrics)
        patches = sources[rng.choice(3, p=(0.3, 0.35, 0.35))] or self.textures
        surface = tile_random_patch(patches, size, rng)
        return shift_hue(surface, rng) if rng.random() < 0.3 else surface

    def draw_room(self, size: int, rng: Generator) -> ByteArray:
        room = self.rooms[rng.integers(len(self.rooms))]
        if rng.random() < 0.5:
            return cv2.flip(cv2.resize(room, (size, size)), int(rng.integers(-1, 2)))
        # Another framing moves the furniture from the photo's border to behind the garment.
        view = tile_patch(room, size, rng)
        return shift_hue(view, rng) if rng.random() < 0.3 else view

    def draw_background(self, size: int, rng: Generator) -> ByteArray:
        if rng.random() < 0.12:
            gray_level = rng.choice(
                (0, 255, 255, int(rng.integers(256)), int(rng.integers(225, 256)))
            )
            return np.full((size, size, 3), gray_level, np.uint8)
        if self.rooms and rng.random() < 0.42:
            return self.draw_room(size, rng)
        background = self.draw_surface(size, rng)
        if rng.random() < 0.35:
            rug_mask = draw_shape_mask(size, rng.normal(0.5, 0.15, 2).tolist(), 1.15, rng)
            cv2.copyTo(self.draw_surface(size, rng), rug_mask, background)
        for _ in range(rng.choice((0, 0, 0, 1, 2))):
            edge_position = rng.permutation([rng.random(), float(rng.integers(2))]).tolist()
            clutter_mask = draw_shape_mask(size, edge_position, rng.uniform(0.1, 0.4), rng)
            cv2.copyTo(self.draw_surface(size, rng), clutter_mask, background)
        return background

    def draw_empty_scene(self, size: int, rng: Generator) -> ByteArray:
        """Draw a bare surface, a collage of objects, or a page of text."""
        scene = self.draw_background(size, rng)
        variant = rng.random()
        if variant < 0.4:
            for _ in range(rng.choice((1, 2, 4, 8))):
                center = rng.uniform(0.2, 0.8, 2).tolist()
                shape_mask = draw_shape_mask(size, center, rng.uniform(0.1, 0.6), rng)
                texture = tile_random_patch(self.textures, size, rng)
                flat_color = np.full_like(scene, rng.integers(0, 256, 3))
                cv2.copyTo(texture if rng.random() < 0.5 else flat_color, shape_mask, scene)
        elif variant < 0.5:
            ink_color = rng.integers(0, 256, 3).tolist()
            for y in range(size // 8, size, int(rng.integers(14, 50))):
                text = "".join(map(chr, rng.integers(48, 123, rng.integers(5, 40))))
                cv2.putText(scene, text, (size // 12, y), cv2.FONT_HERSHEY_SIMPLEX, 0.5, ink_color)
        return scene
