from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from app.vision.cutout import CROP_PADDING, crop_to_alpha, encode_png, remove_halo, render_alpha
from app.vision.framing import Region

RED = (200, 20, 20)


@pytest.fixture
def disc_alpha():
    """A disc with a radius of 200 px at (500, 400), rendered from half-resolution logits."""
    rows, columns = np.indices((256, 256))
    logits = (100 - np.hypot(rows - 127.5, columns - 127.5)).astype(np.float32)
    return render_alpha(logits, Region(244, 144, 512, 512), (1024, 768))


def test_alpha_is_aligned_with_the_region(disc_alpha):
    rows, columns = np.nonzero(disc_alpha > 127)
    assert (columns.mean(), rows.mean()) == pytest.approx((499.5, 399.5), abs=0.1)
    assert np.sqrt(len(rows) / np.pi) == pytest.approx(200, abs=1)


def test_edge_is_anti_aliased_and_at_most_two_pixels_wide(disc_alpha):
    partial_pixel_count = np.count_nonzero((disc_alpha > 0) & (disc_alpha < 255))
    assert 0.8 < partial_pixel_count / (2 * np.pi * 200) < 2


def test_cutout_is_cropped_to_the_garment():
    alpha = np.zeros((100, 100), np.uint8)
    alpha[20:50, 30:90] = 255
    cutout = crop_to_alpha(np.full((100, 100, 3), RED, np.uint8), alpha)
    assert cutout.shape == (30 + 2 * CROP_PADDING, 60 + 2 * CROP_PADDING, 4)


def test_transparent_pixels_hold_no_background(disc_alpha):
    cutout = crop_to_alpha(np.full((768, 1024, 3), RED, np.uint8), disc_alpha)
    assert not cutout[cutout[..., 3] == 0].any()


def test_background_in_the_rim_is_replaced_by_the_fabric_color(disc_alpha):
    pixels = np.where(disc_alpha[..., None] == 255, RED, 255).astype(np.uint8)
    cutout = crop_to_alpha(pixels, disc_alpha)

    remove_halo(cutout)

    assert (cutout[cutout[..., 3] > 0][:, :3] == RED).all()


def test_strap_without_an_interior_keeps_its_color():
    cutout = np.zeros((40, 40, 4), np.uint8)
    cutout[:, 20:22] = (*RED, 255)
    remove_halo(cutout)
    assert (cutout[:, 20:22] == (*RED, 255)).all()


def test_png_round_trips():
    cutout = np.random.default_rng(0).integers(256, size=(9, 7, 4), dtype=np.uint8)
    assert np.array_equal(Image.open(BytesIO(encode_png(cutout))), cutout)
