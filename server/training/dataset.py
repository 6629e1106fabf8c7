"""Reads the labels, photos, masks and textures of the data directory."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import cv2
import numpy as np
from PIL import Image

from app.vision.arrays import ByteArray
from app.vision.labels import is_clothing_category

Split = Literal["train", "validation"]
Collection = Literal["garments", "accessories"]

VALIDATION_TEXTURE_INTERVAL = 3


@dataclass(frozen=True)
class LabeledPhoto:
    """One row of `labels.csv`. A missing label is an empty string."""

    photo_path: Path
    mask_path: Path
    collection: Collection
    contributor: str
    category: str
    type_name: str
    color_name: str
    is_mask_agreed: bool
    """Whether two segmentation models gave the same mask."""

    @property
    def image_id(self) -> str:
        return self.photo_path.stem

    @property
    def is_clothing(self) -> bool:
        return is_clothing_category(self.category)


def read_labeled_photos(
    data_directory: Path, collection: Collection, split: Split
) -> list[LabeledPhoto]:
    directory = data_directory / collection
    with (directory / "labels.csv").open(newline="") as labels_file:
        return [
            LabeledPhoto(
                photo_path=directory / "photos" / f"{row['image']}.jpg",
                mask_path=directory / "masks" / f"{row['image']}.png",
                collection=collection,
                contributor=row.get("contributor", collection),
                category=row["category"],
                type_name=row["type"],
                color_name=row.get("color", ""),
                is_mask_agreed=row.get("mask_quality") != "uncertain",
            )
            for row in csv.DictReader(labels_file)
            if row["split"] == split
        ]


def list_texture_paths(data_directory: Path, split: Split) -> list[Path]:
    """Return the textures of `split`. Every third one is held out of training."""
    paths = sorted((data_directory / "textures").glob("*.jpg"))
    return [
        path
        for index, path in enumerate(paths)
        if (index % VALIDATION_TEXTURE_INTERVAL == 0) == (split == "validation")
    ]


def read_rgb(path: Path) -> ByteArray:
    with Image.open(path) as image:
        return np.asarray(image.convert("RGB"))


def read_mask(path: Path) -> ByteArray:
    """Return a mask whose values are 0 or 255."""
    with Image.open(path) as image:
        return cv2.threshold(np.asarray(image.convert("L")), 127, 255, cv2.THRESH_BINARY)[1]
