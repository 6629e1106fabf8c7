import csv

import numpy as np

from training.corrections import (
    ANNOTATION_DIRECTORY,
    MaskCorrection,
    apply_mask_correction,
    read_mask_corrections,
)
from training.targets import COLOR_NAMES

LEFT_HALF = [(0, 0), (4, 0), (4, 9), (0, 9)]
TOP_HALF = [(0, 0), (9, 0), (9, 4), (0, 4)]


def test_background_polygon_overrides_a_garment_polygon():
    correction = MaskCorrection(image="photo", garment=[LEFT_HALF], background=[TOP_HALF])
    expected = np.zeros((10, 10), np.uint8)
    expected[5:, :5] = 255

    assert np.array_equal(apply_mask_correction(np.zeros_like(expected), correction), expected)


def test_hand_is_removed_from_the_mask():
    correction = MaskCorrection(image="photo", hands=[LEFT_HALF])

    mask = apply_mask_correction(np.full((10, 10), 255, np.uint8), correction)

    assert mask.any(axis=0).tolist() == [False] * 5 + [True] * 5


def test_every_line_of_the_mask_annotations_names_another_image():
    lines = (ANNOTATION_DIRECTORY / "masks.jsonl").read_text().splitlines()
    assert len(read_mask_corrections()) == len(lines)


def test_color_annotations_use_known_names():
    with (ANNOTATION_DIRECTORY / "colors.csv").open(newline="") as colors_file:
        assert {row["color"] for row in csv.DictReader(colors_file)} == set(COLOR_NAMES)
