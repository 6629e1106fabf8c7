"""Trains the garment model and exports it: `python -m training --data-directory PATH`."""

import argparse
import logging
import tempfile
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from pathlib import Path
from typing import NamedTuple

import cv2
import torch
from torch import nn

from app.vision.networks import DEFAULT_MODEL_DIRECTORY
from training.backbone import TypeHead
from training.classifier import ClassifierEnsemble, EfficientNetClassifier, MobileNetClassifier
from training.color_classifier import ColorClassifier, train_color_classifier
from training.corrections import read_training_photos
from training.export import export_model
from training.optimization import TrainingRun, load_averaged_weights
from training.refiner import EdgeRefiner
from training.segmenter import Segmenter
from training.targets import compute_type_logit_offsets
from training.train_classifier import train_efficientnet_classifier, train_mobilenet_classifier
from training.train_refiner import train_refiner
from training.train_segmenter import train_segmenter

DEFAULT_CHECKPOINT_DIRECTORY = Path(__file__).parents[2] / "output" / "checkpoints"


class Trainer(NamedTuple):
    train_network: Callable[[TrainingRun], None]
    # Processes with one thread each scale better than threads within networks this small.
    process_count: int


TRAINERS = {
    "segmenter": Trainer(train_segmenter, process_count=2),
    "refiner": Trainer(train_refiner, process_count=1),
    "mobilenet": Trainer(train_mobilenet_classifier, process_count=1),
    "efficientnet": Trainer(train_efficientnet_classifier, process_count=1),
    "color_classifier": Trainer(train_color_classifier, process_count=1),
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--checkpoint-directory", type=Path, default=DEFAULT_CHECKPOINT_DIRECTORY)
    parser.add_argument("--model-directory", type=Path, default=DEFAULT_MODEL_DIRECTORY)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--export-only", action="store_true", help="export the checkpoints as is")
    return parser.parse_args()


def run_worker(trainer: Trainer, run: TrainingRun, store_path: Path) -> None:
    torch.set_num_threads(1)
    cv2.setNumThreads(1)
    torch.manual_seed(run.seed)
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    torch.distributed.init_process_group(
        "gloo", store_path.as_uri(), world_size=trainer.process_count, rank=run.rank
    )
    trainer.train_network(run)
    torch.distributed.destroy_process_group()


def train_networks(data_directory: Path, checkpoint_directory: Path, seed: int) -> None:
    checkpoint_directory.mkdir(parents=True, exist_ok=True)
    process_count = sum(trainer.process_count for trainer in TRAINERS.values())
    with (
        tempfile.TemporaryDirectory() as store_directory,
        ProcessPoolExecutor(process_count, get_context("spawn")) as executor,
    ):
        futures = [
            executor.submit(
                run_worker,
                trainer,
                TrainingRun(data_directory, checkpoint_directory / f"{name}.pt", seed, rank),
                Path(store_directory, name),
            )
            for name, trainer in TRAINERS.items()
            for rank in range(trainer.process_count)
        ]
        for future in futures:
            future.result()


def export_checkpoints(
    data_directory: Path, checkpoint_directory: Path, model_directory: Path
) -> None:
    offsets = torch.from_numpy(compute_type_logit_offsets(read_training_photos(data_directory)))

    def load_network(name: str, network: nn.Module) -> nn.Module:
        load_averaged_weights(network, checkpoint_directory / f"{name}.pt")
        for module in network.modules():
            if isinstance(module, TypeHead):
                module.add_logit_offsets(offsets)
        return network

    type_classifiers = [
        load_network("mobilenet", MobileNetClassifier()),
        load_network("efficientnet", EfficientNetClassifier()),
    ]
    export_model(
        load_network("segmenter", Segmenter()),
        load_network("refiner", EdgeRefiner()),
        ClassifierEnsemble(type_classifiers),
        load_network("color_classifier", ColorClassifier()),
        model_directory,
    )


def run_training() -> None:
    arguments = parse_arguments()
    if not arguments.export_only:
        train_networks(arguments.data_directory, arguments.checkpoint_directory, arguments.seed)
    export_checkpoints(
        arguments.data_directory, arguments.checkpoint_directory, arguments.model_directory
    )
