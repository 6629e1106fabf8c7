"""Geometric and photometric augmentation."""

import cv2
import numpy as np
from numpy.random import Generator

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import compute_close_up_extent


def sample_view_matrix(
    mask: ByteArray, size: int, is_close_up: bool, has_any_orientation: bool, rng: Generator
) -> FloatArray:
    """Return an affine map from the photo to a `size` px square.

    A scene view stretches the whole photo; a close-up frames the bounding box of `mask`.
    """
    is_tilted = rng.random() < (0.5 if has_any_orientation else 0.15)
    angle = rng.normal(0, 0.45 if is_tilted else 0.08)
    shear = np.array([[1, rng.normal(0, 0.04)], [rng.normal(0, 0.04), 1]])
    tilt = shear @ build_rotation(angle)
    if is_close_up:
        contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
        outline = np.concatenate(contours)[:, 0] @ tilt.T
        center = (outline.min(axis=0) + outline.max(axis=0)) / 2
        extent = compute_close_up_extent(*np.ptp(outline, axis=0))
        extent *= np.exp(rng.normal(0, 0.08))
    else:
        extent = np.array(mask.shape[::-1], np.float64)
        center = tilt @ extent / 2
        extent *= np.exp(rng.uniform(-0.2, 0.45 if rng.random() < 0.25 else 0.1))
    extent *= np.exp(rng.normal(0, 0.05, 2))
    center += extent * rng.normal(0, 0.03, 2)

    quarter_turns = rng.integers(1, 4) if rng.random() < 0.22 else 0
    scale = np.diag(size / extent * (rng.choice((-1, 1)), 1))
    framing = build_rotation(quarter_turns * np.pi / 2) @ scale
    return np.column_stack([framing @ tilt, size / 2 - framing @ center])


def build_rotation(radians: float) -> FloatArray:
    cosine, sine = np.cos(radians), np.sin(radians)
    return np.array([[cosine, -sine], [sine, cosine]])


def blend_images(foreground: ByteArray, background: ByteArray, alpha: ByteArray) -> ByteArray:
    weights = alpha.astype(np.float32) / 255
    return cv2.blendLinear(foreground, background, weights, 1 - weights)


def feather_mask(mask: ByteArray) -> ByteArray:
    """Erode `mask`, which drops the rim of the original background, and soften its edge."""
    return cv2.blur(cv2.erode(mask, np.ones((3, 3), np.uint8)), (3, 3))


def composite_garment(
    garment: ByteArray, alpha: ByteArray, background: ByteArray, rng: Generator
) -> ByteArray:
    """Blend `garment` over `background` with a soft or hard shadow, sometimes at low contrast."""
    if rng.random() < 0.3:
        color_offset = np.subtract(cv2.mean(garment, alpha), cv2.mean(background))
        background = cv2.add(background, color_offset * rng.uniform(0.5, 1))
    if rng.random() < 0.75:
        size = alpha.shape[0]
        translation = np.column_stack([np.eye(2), rng.normal(0, size * 0.018, 2)])
        blur_size = int(2 + size / 16 * rng.random() ** 2)
        shadow = cv2.blur(cv2.warpAffine(alpha, translation, (size, size)), (blur_size, blur_size))
        light = cv2.convertScaleAbs(shadow, alpha=-rng.uniform(0.1, 0.8), beta=255)
        background = cv2.multiply(background, cv2.merge([light] * 3), scale=1 / 255)
    return blend_images(garment, background, alpha)


def shift_hue(image: ByteArray, rng: Generator) -> ByteArray:
    mixing_matrix = np.eye(3)[rng.permutation(3)] * rng.uniform(0.75, 1.25, (3, 1))
    return cv2.transform(image, mixing_matrix)


def flatten_shading(image: ByteArray) -> ByteArray:
    """Imitate illustrations and heavily retouched shop pictures."""
    flat_image: ByteArray = cv2.medianBlur(image, 5) // 32 * 32 + 16
    return flat_image


def recolor_panel(
    image: ByteArray, mask: ByteArray, fabric: ByteArray, rng: Generator
) -> ByteArray:
    """Fill the garment's hem, top, sleeves or cuffs with `fabric`, in a contrasting color."""
    left, top, width, height = cv2.boundingRect(mask)
    inset_x, inset_y = (np.array([width, height]) * rng.uniform(0.05, 0.3)).astype(int)
    body_windows = (
        np.s_[: top + height - inset_y],
        np.s_[top + inset_y :],
        np.s_[:, left + inset_x : left + width - inset_x],
    )
    panel_mask = mask.copy()
    panel_mask[body_windows[rng.integers(len(body_windows))]] = 0
    color = rng.uniform(15, 235) + rng.normal(0, rng.choice((4, 45)), 3)
    recolored_image = cv2.add(fabric, np.append(color, 0) - cv2.mean(fabric, panel_mask))
    return blend_images(recolored_image, image, panel_mask)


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
