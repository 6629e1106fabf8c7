"""Trains the type classifiers on close-ups of garments without their background."""

from dataclasses import replace

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.utils.data import default_collate

from app.vision.framing import NETWORK_SIZE
from app.vision.isolation import isolate_garment
from training.augmentation import shift_hue, vary_lighting
from training.backbone import build_fine_tuning_optimizer, normalize_images
from training.classifier import EfficientNetClassifier, MobileNetClassifier
from training.corrections import read_training_photos
from training.dataset import LabeledPhoto
from training.losses import compute_category_loss, compute_class_loss
from training.optimization import TrainingRun, optimize_network
from training.samples import (
    Sample,
    choose_photo,
    compute_sampling_weights,
    frame_sample,
    halve_sample,
    read_sample,
)

MOBILENET_STEP_COUNT = 4200
EFFICIENTNET_STEP_COUNT = 3200
BATCH_SIZE = 24


def draw_isolated_garment(photo: LabeledPhoto, rng: Generator) -> Sample:
    sample = frame_sample(
        read_sample(photo),
        2 * NETWORK_SIZE,
        is_close_up=True,
        has_any_orientation=photo.category == "shoes",
        rng=rng,
    )
    sample = halve_sample(sample)
    image = shift_hue(sample.image, rng) if rng.random() < 0.25 else sample.image
    mask = cv2.GaussianBlur(sample.mask / np.float32(255), (0, 0), rng.uniform(0.5, 1.5))
    if rng.random() < 0.3:
        # The segmenter sometimes loses a part of the garment, or keeps some background.
        center = rng.integers(NETWORK_SIZE, size=2).tolist()
        cv2.circle(mask, center, int(rng.integers(15, 50)), float(rng.integers(2)), cv2.FILLED)
    return sample._replace(image=isolate_garment(vary_lighting(image, rng), mask))


def train_classifier(
    classifier: MobileNetClassifier | EfficientNetClassifier, step_count: int, run: TrainingRun
) -> None:
    photos = [photo for photo in read_training_photos(run.data_directory) if photo.type_name]
    weights = compute_sampling_weights(photos, type_exponent=0.45)
    classifier.prepare_fine_tuning(run.data_directory)
    classifier.to(memory_format=torch.channels_last)
    optimizer = build_fine_tuning_optimizer(classifier, backbone_rate=2.5e-4, head_rate=2e-3)

    def compute_losses(_step: int, rng: Generator) -> Tensor:
        batch = default_collate(
            [
                draw_isolated_garment(choose_photo(photos, weights, rng), rng)
                for _ in range(BATCH_SIZE)
            ]
        )
        logits = classifier(normalize_images(batch.image))
        return torch.stack(
            [
                compute_class_loss(logits, batch.type_target),
                0.4 * compute_category_loss(logits, batch.type_target),
            ]
        )

    optimize_network(classifier, optimizer, compute_losses, step_count, run)


def train_mobilenet_classifier(run: TrainingRun) -> None:
    train_classifier(MobileNetClassifier(), MOBILENET_STEP_COUNT, run)


def train_efficientnet_classifier(run: TrainingRun) -> None:
    # Another seed gives the two classifiers different batches.
    train_classifier(
        EfficientNetClassifier(), EFFICIENTNET_STEP_COUNT, replace(run, seed=run.seed + 1)
    )
