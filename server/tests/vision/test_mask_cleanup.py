import numpy as np
import pytest

from app.vision.mask_cleanup import clean_mask_logits, is_mask_plausible


@pytest.fixture
def logits():
    """A confident garment of 200 by 200 px."""
    logits = np.full((400, 400), -6, np.float32)
    logits[100:300, 50:250] = 6
    return logits


def test_stray_fragment_is_removed(logits):
    logits[10:50, 340:380] = 6
    assert clean_mask_logits(logits, "top")[10:50, 340:380].max() < 0


def test_smaller_shoe_of_a_pair_is_kept(logits):
    logits[150:250, 290:370] = 6
    assert clean_mask_logits(logits, "shoes")[150:250, 290:370].min() > 0


def test_uncertain_hole_is_filled(logits):
    logits[180:220, 130:170] = -0.5
    assert clean_mask_logits(logits, "top")[180:220, 130:170].min() > 0


def test_tiny_hole_is_filled(logits):
    logits[180:183, 130:133] = -6
    assert clean_mask_logits(logits, "top")[180:183, 130:133].min() > 0


def test_confident_gap_is_kept(logits):
    logits[150:250, 70:90] = -6
    assert clean_mask_logits(logits, "top")[150:250, 70:90].max() < 0


def test_hanger_hook_is_removed(logits):
    logits[70:100, 148:153] = 6
    mask = clean_mask_logits(logits, "top") > 0
    assert (mask[70:100].any(), mask[100:300, 50:250].all()) == (False, True)


def test_pointed_collar_is_kept(logits):
    for row in range(12):
        logits[88 + row, 150 - row : 151 + row] = 6
    assert np.array_equal(clean_mask_logits(logits, "top") > 0, logits > 0)


def test_shoulder_straps_are_kept(logits):
    logits[70:100, 90:95] = logits[70:100, 205:210] = 6
    assert np.array_equal(clean_mask_logits(logits, "top") > 0, logits > 0)


def test_thin_heel_of_an_upturned_shoe_is_kept(logits):
    logits[70:100, 60:65] = 6
    assert np.array_equal(clean_mask_logits(logits, "shoes") > 0, logits > 0)


def test_confident_mask_is_plausible(logits):
    assert is_mask_plausible(logits)


def test_mask_with_a_large_uncertain_area_is_implausible(logits):
    logits[:, 250:] = -0.3
    assert not is_mask_plausible(logits)


def test_empty_mask_is_implausible():
    assert not is_mask_plausible(np.full((400, 400), -6, np.float32))
