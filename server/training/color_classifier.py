"""The network that names a color family from pixel statistics and the type, and its training."""

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, nn

from app.vision.arrays import FloatArray
from app.vision.color_clusters import sample_garment_pixels
from app.vision.color_statistics import COLOR_STATISTIC_COUNT, compute_color_statistics
from app.vision.labels import COLOR_CLASS_COUNT, TYPE_CLASS_COUNT
from training.augmentation import vary_lighting
from training.corrections import read_corrected_mask, read_training_photos
from training.dataset import LabeledPhoto, read_rgb
from training.losses import compute_class_loss
from training.optimization import TrainingRun, optimize_network
from training.samples import compute_sampling_weights
from training.targets import build_color_target, build_type_target

STEP_COUNT = 2500
BATCH_SIZE = 256
HIDDEN_CHANNELS = 128


class ColorClassifier(nn.Module):
    """The type matters: pixels that are gray on a sweater are blue on jeans."""

    def __init__(self) -> None:
        super().__init__()
        self.normalization = nn.BatchNorm1d(COLOR_STATISTIC_COUNT)
        self.layers = nn.Sequential(
            nn.Linear(COLOR_STATISTIC_COUNT + TYPE_CLASS_COUNT, HIDDEN_CHANNELS),
            nn.SiLU(),
            nn.Dropout(0.3),
            nn.Linear(HIDDEN_CHANNELS, HIDDEN_CHANNELS),
            nn.SiLU(),
            nn.Dropout(0.3),
            nn.Linear(HIDDEN_CHANNELS, COLOR_CLASS_COUNT),
        )

    def forward(self, statistics: Tensor, type_probabilities: Tensor) -> Tensor:
        features = torch.cat([self.normalization(statistics), type_probabilities], dim=1)
        logits: Tensor = self.layers(features)
        return logits


def measure_lighting_variants(photo: LabeledPhoto, rng: Generator) -> list[FloatArray]:
    """Return the statistics of `photo` as it is, and under other light."""
    pixels, mask = read_rgb(photo.photo_path), read_corrected_mask(photo)
    return [
        compute_color_statistics(sample_garment_pixels(np.dstack([variant, mask])), variant)
        for variant in (pixels, vary_lighting(pixels, rng))
    ]


def train_color_classifier(run: TrainingRun) -> None:
    photos = [photo for photo in read_training_photos(run.data_directory) if photo.color_name]
    lighting_rng = np.random.default_rng(run.seed)
    statistics = np.array([measure_lighting_variants(photo, lighting_rng) for photo in photos])
    types = torch.from_numpy(np.array([build_type_target(photo) for photo in photos]))
    targets = torch.from_numpy(np.array([build_color_target(photo) for photo in photos]))
    weights = compute_sampling_weights(photos, type_exponent=0)
    classifier = ColorClassifier()
    optimizer = torch.optim.AdamW(classifier.parameters(), lr=3e-3, weight_decay=0.1)

    def compute_losses(_step: int, rng: Generator) -> Tensor:
        indices = rng.choice(len(photos), BATCH_SIZE, p=weights / weights.sum())
        variants = rng.choice(2, BATCH_SIZE, p=(0.75, 0.25))
        logits = classifier(torch.from_numpy(statistics[indices, variants]), types[indices])
        return compute_class_loss(logits, targets[indices])[None]

    optimize_network(classifier, optimizer, compute_losses, STEP_COUNT, run)
