import cv2
import numpy as np
import pytest

from app.vision.labels import NO_GARMENT_INDEX, TYPE_NAMES
from training.augmentation import sample_view_matrix
from training.dataset import list_texture_paths
from training.samples import SampleGenerator


def draw_samples(data_directory, count):
    generator, rng = SampleGenerator(data_directory), np.random.default_rng(0)
    return [generator.draw_sample(64, rng) for _ in range(count)]


def test_validation_photos_are_never_drawn(data_directory):
    type_indices = {sample.type_target.argmax() for sample in draw_samples(data_directory, 150)}
    assert type_indices == {TYPE_NAMES.index("shirt"), TYPE_NAMES.index("bag"), NO_GARMENT_INDEX}


def test_only_empty_scenes_have_an_empty_mask(data_directory):
    for sample in draw_samples(data_directory, 150):
        assert sample.mask.any() == (sample.type_target[NO_GARMENT_INDEX] == 0)


def test_one_seed_gives_the_same_samples(data_directory):
    first_run, second_run = draw_samples(data_directory, 20), draw_samples(data_directory, 20)
    for first, second in zip(first_run, second_run, strict=True):
        assert np.array_equal(first.image, second.image)


def test_texture_splits_are_disjoint(data_directory):
    train = set(list_texture_paths(data_directory, "train"))
    validation = set(list_texture_paths(data_directory, "validation"))
    assert (len(train), len(validation), train & validation) == (4, 2, set())


@pytest.mark.parametrize("seed", range(5))
def test_close_up_is_filled_by_a_small_garment(seed):
    mask = np.zeros((400, 300), np.uint8)
    mask[20:60, 230:270] = 1
    rng = np.random.default_rng(seed)
    matrix = sample_view_matrix(mask, 64, is_close_up=True, has_any_orientation=False, rng=rng)
    assert cv2.warpAffine(mask, matrix, (64, 64)).mean() > 0.4
