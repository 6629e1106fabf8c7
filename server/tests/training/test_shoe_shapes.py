import cv2
import numpy as np
import pytest

from training.shoe_shapes import add_heel, cut_openings

SHOE_MASK = cv2.ellipse(np.zeros((300, 300), np.uint8), ((150, 150), (180, 110), 0), 255, -1)
PHOTO = np.where(SHOE_MASK[..., None], np.uint8([200, 0, 0]), np.uint8([0, 0, 200]))


@pytest.fixture(params=range(3))
def rng(request):
    return np.random.default_rng(request.param)


def find_outlines(mask):
    return cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)[0]


def test_heel_is_drawn_where_the_mask_grows(rng):
    image, mask = add_heel(PHOTO, SHOE_MASK, rng)

    is_heel = (mask == 255) & (SHOE_MASK == 0)
    assert is_heel.any()
    assert (image != PHOTO).any(axis=2)[is_heel].all()


def test_heel_is_attached_to_the_shoe(rng):
    _, mask = add_heel(PHOTO, SHOE_MASK, rng)
    assert len(find_outlines(mask)) == 1


def test_openings_leave_the_outline_intact(rng):
    mask = cut_openings(SHOE_MASK, rng)

    assert mask.sum() < SHOE_MASK.sum()
    assert np.array_equal(find_outlines(mask), find_outlines(SHOE_MASK))
