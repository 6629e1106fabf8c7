"""Trains `Segmenter` on whole scenes and close-ups."""

import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn.parallel import DistributedDataParallel
from torch.utils.data import default_collate

from app.vision.framing import DETAIL_SIZE, NETWORK_SIZE
from training.backbone import build_fine_tuning_optimizer, normalize_images
from training.losses import compute_category_loss, compute_class_loss, compute_mask_loss
from training.optimization import TrainingRun, optimize_network
from training.samples import SampleGenerator
from training.segmenter import Segmenter

STEP_COUNT = 11_100
BATCH_SIZE_PER_PROCESS = 16
# The first steps use smaller images, which nearly halves their cost.
LOW_RESOLUTION_STEP_COUNT = 4000
LOW_RESOLUTION_SIZE = 192
FIRST_DETAIL_STEP = 8800


def get_image_size(step: int) -> int:
    if step < LOW_RESOLUTION_STEP_COUNT:
        return LOW_RESOLUTION_SIZE
    return DETAIL_SIZE if step >= FIRST_DETAIL_STEP and step % 2 else NETWORK_SIZE


def train_segmenter(run: TrainingRun) -> None:
    samples = SampleGenerator(run.data_directory)
    segmenter = Segmenter()
    segmenter.backbone.prepare_fine_tuning(run.data_directory)
    segmenter.to(memory_format=torch.channels_last)
    optimizer = build_fine_tuning_optimizer(segmenter, backbone_rate=5e-4, head_rate=2e-3)
    replica = DistributedDataParallel(segmenter)

    def compute_losses(step: int, rng: Generator) -> Tensor:
        size = get_image_size(step)
        batch = default_collate(
            [samples.draw_sample(size, rng) for _ in range(BATCH_SIZE_PER_PROCESS)]
        )
        prediction = replica(normalize_images(batch.image))
        masks = batch.mask[:, None] / 255
        return torch.stack(
            [
                6 * compute_mask_loss(prediction.mask_logits, masks),
                0.5 * compute_mask_loss(prediction.draft_mask_logits, masks),
                0.7 * compute_class_loss(prediction.type_logits, batch.type_target),
                0.4 * compute_category_loss(prediction.type_logits, batch.type_target),
                0.7 * compute_class_loss(prediction.color_logits, batch.color_target),
            ]
        )

    optimize_network(segmenter, optimizer, compute_losses, STEP_COUNT, run)
