"""Trains `EdgeRefiner` on patches along garment outlines, with simulated coarse masks."""

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import CLOSE_UP_SIZE
from app.vision.model import compute_sigmoid
from training.augmentation import vary_lighting
from training.backbone import normalize_images
from training.corrections import read_mask_corrections
from training.dataset import LabeledPhoto
from training.optimization import TrainingRun, optimize_network
from training.refiner import EdgeRefiner
from training.samples import SampleGenerator, choose_photo

STEP_COUNT = 6000
PHOTOS_PER_BATCH = 6
PATCHES_PER_PHOTO = 4
PATCH_SIZE = 96


def draw_smooth_noise(grid_size: int, size: int, rng: Generator) -> FloatArray:
    grid = rng.standard_normal((grid_size, grid_size), np.float32)
    return cv2.resize(grid, (size, size), interpolation=cv2.INTER_CUBIC)


def simulate_coarse_mask(mask: ByteArray, rng: Generator) -> FloatArray:
    """Degrade `mask` as `Segmenter` does: rounded corners and a displaced, soft outline."""
    size = CLOSE_UP_SIZE // 4
    small_mask = cv2.resize(mask, (size, size), interpolation=cv2.INTER_AREA) / np.float32(255)
    rows, columns = np.indices((size, size), np.float32)
    displacement = rng.uniform(0.15, 1.1)
    displaced_mask = cv2.remap(
        small_mask,
        columns + displacement * draw_smooth_noise(int(rng.integers(6, 28)), size, rng),
        rows + displacement * draw_smooth_noise(int(rng.integers(6, 28)), size, rng),
        cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REPLICATE,
    )
    blurred_mask = cv2.GaussianBlur(displaced_mask, (0, 0), rng.uniform(0.6, 2.2))
    noise = draw_smooth_noise(20, size, rng) * rng.uniform(0.02, 0.13) + rng.normal(0, 0.04)
    logits = (blurred_mask - 0.5 + noise) * rng.uniform(7, 16)
    return cv2.resize(compute_sigmoid(logits), (CLOSE_UP_SIZE, CLOSE_UP_SIZE))


def draw_patches(
    samples: SampleGenerator, photo: LabeledPhoto, rng: Generator
) -> list[tuple[ByteArray, FloatArray, ByteArray]]:
    """Return (image, coarse mask, target mask) patches along the outline in `photo`."""
    sample = samples.render_garment(photo, CLOSE_UP_SIZE, is_close_up=True, rng=rng)
    coarse_mask = simulate_coarse_mask(sample.mask, rng)
    outline = np.argwhere(cv2.Canny(sample.mask, 100, 200))
    if len(outline) == 0:
        return []
    centers = rng.choice(outline, PATCHES_PER_PHOTO) + rng.normal(0, 12, (PATCHES_PER_PHOTO, 2))
    corners = (centers - PATCH_SIZE / 2).clip(0, CLOSE_UP_SIZE - PATCH_SIZE).astype(int)
    windows = [np.s_[top : top + PATCH_SIZE, left : left + PATCH_SIZE] for top, left in corners]
    return [
        (vary_lighting(sample.image[window], rng), coarse_mask[window], sample.mask[window])
        for window in windows
    ]


def train_refiner(run: TrainingRun) -> None:
    samples = SampleGenerator(run.data_directory)
    # Disputed masks and correction polygons are accurate to a few pixels only.
    weights = samples.weights * [
        photo.is_mask_agreed and photo.image_id not in read_mask_corrections()
        for photo in samples.photos
    ]
    refiner = EdgeRefiner().to(memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(refiner.parameters(), lr=4e-3, weight_decay=0.02)

    def compute_losses(_step: int, rng: Generator) -> Tensor:
        photos = [choose_photo(samples.photos, weights, rng) for _ in range(PHOTOS_PER_BATCH)]
        patches = [patch for photo in photos for patch in draw_patches(samples, photo, rng)]
        images, coarse_masks, masks = default_collate(patches)
        logits = refiner(normalize_images(images), coarse_masks[:, None])
        return functional.binary_cross_entropy_with_logits(logits, masks[:, None] / 255)[None]

    optimize_network(refiner, optimizer, compute_losses, STEP_COUNT, run)
