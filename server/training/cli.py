"""Trains the garment model and exports it: `python -m training --data-directory PATH`."""

import argparse
import logging
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from multiprocessing import get_context
from pathlib import Path

import cv2
import torch

from app.vision.model import DEFAULT_MODEL_PATH
from training.export import export_model
from training.network import GarmentNetwork
from training.optimization import load_averaged_weights
from training.refiner import EdgeRefiner
from training.train_network import CLOSE_UP_VIEW, SCENE_VIEW, train_network
from training.train_refiner import train_refiner

DEFAULT_CHECKPOINT_DIRECTORY = Path(__file__).parents[2] / "output" / "checkpoints"

Trainer = Callable[[Path, Path, int], None]
TRAINERS: dict[str, Trainer] = {
    "scene": partial(train_network, SCENE_VIEW),
    "close_up": partial(train_network, CLOSE_UP_VIEW),
    "refiner": train_refiner,
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--checkpoint-directory", type=Path, default=DEFAULT_CHECKPOINT_DIRECTORY)
    parser.add_argument("--model-path", type=Path, default=DEFAULT_MODEL_PATH)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--export-only", action="store_true", help="export the checkpoints as is")
    return parser.parse_args()


def configure_worker() -> None:
    # One thread per network scales better than threads within a network this small.
    torch.set_num_threads(1)
    cv2.setNumThreads(1)
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")


def train_networks(data_directory: Path, checkpoint_directory: Path, seed: int) -> None:
    checkpoint_directory.mkdir(parents=True, exist_ok=True)
    with ProcessPoolExecutor(len(TRAINERS), get_context("spawn"), configure_worker) as executor:
        futures = [
            executor.submit(
                train, data_directory, checkpoint_directory / f"{name}.pt", seed + index
            )
            for index, (name, train) in enumerate(TRAINERS.items())
        ]
        for future in futures:
            future.result()


def export_checkpoints(checkpoint_directory: Path, model_path: Path) -> None:
    networks = (GarmentNetwork(), GarmentNetwork(), EdgeRefiner())
    for name, network in zip(TRAINERS, networks, strict=True):
        load_averaged_weights(network, checkpoint_directory / f"{name}.pt")
    export_model(*networks, model_path)


def run_training() -> None:
    arguments = parse_arguments()
    if not arguments.export_only:
        train_networks(arguments.data_directory, arguments.checkpoint_directory, arguments.seed)
    export_checkpoints(arguments.checkpoint_directory, arguments.model_path)
