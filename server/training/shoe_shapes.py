"""Gives shoes thin heels and openings, which few training photos show."""

import cv2
import numpy as np
from numpy.random import Generator

from app.vision.arrays import ByteArray
from training.augmentation import blend_images, build_rotation

# Distances along a heel, from its base to its tip, and its relative width at each.
HEEL_POSITIONS = np.array([-0.25, 0, 0.15, 0.35, 0.6, 1])
HEEL_FLARES = np.array([1, 1, 0.5, 0.2, 0.05, 0])
SUBPIXEL_BITS = 3


def add_heel(image: ByteArray, mask: ByteArray, rng: Generator) -> tuple[ByteArray, ByteArray]:
    """Draw a tapered heel that points away from the shoe. Return the image and the mask."""
    points = cv2.findNonZero(mask)[::5, 0]
    extent = np.ptp(points, axis=0).max()
    angle = rng.normal(0, 0.3) if rng.random() < 0.7 else rng.uniform(-np.pi, np.pi)
    rotation = build_rotation(angle)
    base_direction = build_rotation(angle + rng.choice((-1, 1)) * rng.uniform(0.3, 1.3))[:, 1]
    base = points[(points @ base_direction).argmax()] - 0.04 * extent * base_direction
    half_widths = rng.uniform(0.006, 0.02) + rng.uniform(0.01, 0.07) * HEEL_FLARES
    side = np.column_stack([half_widths, rng.uniform(0.15, 0.42) * HEEL_POSITIONS])
    outline = base + extent * np.vstack([side, side[::-1] * (-1, 1)]) @ rotation.T
    vertices = (outline * 2**SUBPIXEL_BITS).astype(np.int32)
    alpha = cv2.fillPoly(np.zeros_like(mask), [vertices], 255, cv2.LINE_AA, SUBPIXEL_BITS)

    nearby_points = points[np.linalg.norm(points - base, axis=1).argsort()[:150]]
    color = np.median(image[nearby_points[:, 1], nearby_points[:, 0]], axis=0)
    if rng.random() < 0.3:
        color = np.full(3, rng.choice((20, 35, rng.uniform(60, 220))))
    shading = cv2.resize(np.exp(rng.normal(0, 0.15, (12, 48))), mask.shape[::-1])
    heel_pixels = cv2.convertScaleAbs(shading[..., None] * color)
    return blend_images(heel_pixels, image, cv2.subtract(alpha, mask)), cv2.max(mask, alpha)


def cut_openings(mask: ByteArray, rng: Generator) -> ByteArray:
    """Return `mask` with triangular holes, like the gaps between a sandal's straps."""
    points = cv2.findNonZero(mask)
    if points is None:
        return mask
    openings = np.zeros_like(mask)
    for center in rng.choice(points[:, 0], rng.integers(1, 5)):
        vertices = center + rng.normal(0, len(mask) * rng.uniform(0.04, 0.11), (3, 2))
        cv2.fillConvexPoly(openings, vertices.astype(np.int32), 255)
    # A rim of the shoe remains around each hole, as a strap.
    strap_width = int(len(mask) * rng.uniform(0.012, 0.035))
    interior = cv2.erode(mask, np.ones((2 * strap_width + 1,) * 2, np.uint8))
    return cv2.subtract(mask, cv2.medianBlur(cv2.min(openings, interior), 5))
