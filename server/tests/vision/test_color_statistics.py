import numpy as np
import pytest

from app.vision.color_statistics import COLOR_STATISTIC_COUNT, compute_color_statistics


@pytest.mark.parametrize("pixel_count", [1, 7, 2000])
def test_statistics_are_finite_for_any_garment_size(pixel_count):
    statistics = compute_color_statistics(np.zeros((pixel_count, 3)), np.zeros((9, 1, 3), np.uint8))
    assert np.isfinite(statistics).tolist() == [True] * COLOR_STATISTIC_COUNT
