"""Geometric and photometric augmentation."""

import cv2
import numpy as np
from numpy.random import Generator

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import compute_close_up_extent


def sample_view_matrix(mask: ByteArray, size: int, is_close_up: bool, rng: Generator) -> FloatArray:
    """Return an affine map from the photo to a `size` px square.

    A scene view stretches the whole photo; a close-up frames the bounding box of `mask`.
    """
    if is_close_up:
        left, top, width, height = cv2.boundingRect(mask)
        center = np.array([left + width / 2, top + height / 2])
        extent = compute_close_up_extent(width, height)
        extent *= np.exp(rng.normal(0, 0.09))
    else:
        extent = np.array(mask.shape[::-1], np.float64)
        center = extent / 2
        extent *= np.exp(rng.uniform(-0.2, 0.45 if rng.random() < 0.25 else 0.1))
    extent *= np.exp(rng.normal(0, 0.05, 2))
    center += extent * rng.normal(0, 0.03, 2)

    angle = rng.normal(0, 0.45 if rng.random() < 0.15 else 0.08)
    quarter_turns = rng.integers(1, 4) if rng.random() < 0.2 else 0
    shear = np.array([[1, rng.normal(0, 0.04)], [rng.normal(0, 0.04), 1]])
    scale = np.diag(size / extent * (rng.choice((-1, 1)), 1))
    linear = build_rotation(quarter_turns * np.pi / 2) @ scale @ shear @ build_rotation(angle)
    return np.column_stack([linear, size / 2 - linear @ center])


def build_rotation(radians: float) -> FloatArray:
    cosine, sine = np.cos(radians), np.sin(radians)
    return np.array([[cosine, -sine], [sine, cosine]])


def composite_garment(
    garment: ByteArray, alpha: ByteArray, background: ByteArray, rng: Generator
) -> ByteArray:
    """Blend `garment` over `background` with a drop shadow, sometimes at low contrast."""
    if rng.random() < 0.2:
        color_offset = np.subtract(cv2.mean(garment, alpha), cv2.mean(background))
        background = cv2.add(background, color_offset * rng.uniform(0.5, 0.9))
    if rng.random() < 0.75:
        size = alpha.shape[0]
        translation = np.column_stack([np.eye(2), rng.normal(0, size * 0.012, 2)])
        blur_size = int(rng.integers(3, size // 16))
        shadow = cv2.blur(cv2.warpAffine(alpha, translation, (size, size)), (blur_size, blur_size))
        light = cv2.convertScaleAbs(shadow, alpha=-rng.uniform(0.1, 0.65), beta=255)
        background = cv2.multiply(background, cv2.merge([light] * 3), scale=1 / 255)
    weights = alpha.astype(np.float32) / 255
    return cv2.blendLinear(garment, background, weights, 1 - weights)


def vary_lighting(image: ByteArray, rng: Generator) -> ByteArray:
    """Change exposure, white balance, shading and sharpness, which preserves the color label."""
    warmth = rng.normal(0, 0.03)
    exposure = np.exp(rng.normal(0, 0.1))
    if rng.random() < 0.12:
        warmth, exposure = rng.uniform(0.04, 0.2), rng.uniform(0.55, 0.95)
    gains = exposure * np.exp([warmth, rng.normal(0, 0.01), -1.3 * warmth])
    shading = np.exp(rng.normal(0, 0.08, (3, 3, 1))) * gains
    gain_map = cv2.resize(shading.astype(np.float32), image.shape[1::-1])
    output: ByteArray = cv2.convertScaleAbs(image * gain_map)
    if rng.random() < 0.12:
        output = cv2.GaussianBlur(output, (0, 0), rng.uniform(0.4, 1.1))
    if rng.random() < 0.12:
        noise: FloatArray = rng.standard_normal(output.shape, np.float32) * rng.uniform(2, 7)
        output = cv2.convertScaleAbs(output + noise)
    return output
