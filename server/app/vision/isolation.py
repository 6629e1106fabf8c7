"""The type classifier's view of a garment, shared by training and inference."""

import cv2
import numpy as np

from app.vision.arrays import ByteArray, FloatArray

TARGET_BRIGHTNESS = 0.45
GAMMA_RANGE = (0.45, 1.5)


def isolate_garment(pixels: ByteArray, mask: FloatArray) -> ByteArray:
    """Return the garment on white, exposed so that seams show in both black and white fabric.

    `mask` holds float32 probabilities and has the size of `pixels`.
    """
    brightness = np.mean(cv2.mean(pixels, (mask > 0.5).astype(np.uint8))[:3]) / 255
    gamma = np.clip(np.log(TARGET_BRIGHTNESS) / np.log(brightness.clip(0.01, 0.99)), *GAMMA_RANGE)
    exposed_pixels = cv2.LUT(pixels, (255 * np.linspace(0, 1, 256) ** gamma).astype(np.uint8))
    return cv2.blendLinear(exposed_pixels, np.full_like(pixels, 255), mask, 1 - mask)
