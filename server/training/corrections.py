"""Applies the project's own model-labelled annotations to the photos of the training split."""

import csv
from dataclasses import replace
from functools import cache
from pathlib import Path
from typing import TypeVar

import cv2
import numpy as np
from pydantic import BaseModel

from app.vision.arrays import ByteArray
from app.vision.hanger import remove_hanger_hook
from training.dataset import LabeledPhoto, read_labeled_photos, read_mask

ANNOTATION_DIRECTORY = Path(__file__).with_name("annotations")

Polygon = list[tuple[int, int]]


class Annotation(BaseModel):
    image: str


AnnotationT = TypeVar("AnnotationT", bound=Annotation)


def read_annotations(file_name: str, model: type[AnnotationT]) -> dict[str, AnnotationT]:
    """Return the lines of a JSON Lines file in `ANNOTATION_DIRECTORY`, by image ID."""
    lines = (ANNOTATION_DIRECTORY / file_name).read_text().splitlines()
    return {annotation.image: annotation for annotation in map(model.model_validate_json, lines)}


class MaskCorrection(Annotation):
    """One line of `masks.jsonl`. Vertices are (x, y) in photo pixels."""

    is_usable: bool = True
    garment: list[Polygon] = []
    background: list[Polygon] = []
    hands: list[Polygon] = []


@cache
def read_mask_corrections() -> dict[str, MaskCorrection]:
    return read_annotations("masks.jsonl", MaskCorrection)


def get_mask_correction(photo: LabeledPhoto) -> MaskCorrection:
    return read_mask_corrections().get(photo.image_id) or MaskCorrection(image=photo.image_id)


def apply_mask_correction(mask: ByteArray, correction: MaskCorrection) -> ByteArray:
    corrected_mask = mask.copy()
    for polygon in correction.garment:
        cv2.fillPoly(corrected_mask, [np.array(polygon)], 255)
    for polygon in correction.background + correction.hands:
        cv2.fillPoly(corrected_mask, [np.array(polygon)], 0)
    return corrected_mask


@cache
def read_corrected_mask(photo: LabeledPhoto) -> ByteArray:
    mask = apply_mask_correction(read_mask(photo.mask_path), get_mask_correction(photo))
    return remove_hanger_hook(mask) if photo.is_clothing else mask


def read_training_photos(data_directory: Path) -> list[LabeledPhoto]:
    """Return the training photos that have a usable mask, with missing colors filled in."""
    with (ANNOTATION_DIRECTORY / "colors.csv").open(newline="") as colors_file:
        color_by_image_id = {row["image"]: row["color"] for row in csv.DictReader(colors_file)}
    photos = [
        replace(photo, color_name=color_by_image_id.get(photo.image_id, photo.color_name))
        for collection in ("garments", "accessories")
        for photo in read_labeled_photos(data_directory, collection, "train")
    ]
    return [
        photo
        for photo in photos
        if get_mask_correction(photo).is_usable and read_corrected_mask(photo).any()
    ]
