import numpy as np

from app.vision.isolation import isolate_garment


def isolate_left_half(gray_level):
    mask = np.zeros((8, 8), np.float32)
    mask[:, :4] = 1
    return isolate_garment(np.full((8, 8, 3), gray_level, np.uint8), mask)


def test_background_becomes_white():
    assert (isolate_left_half(90)[:, 4:] == 255).all()


def test_black_fabric_is_brightened():
    assert (isolate_left_half(20)[:, :4] > 70).all()


def test_white_fabric_stays_distinct_from_the_background():
    assert (isolate_left_half(235)[:, :4] < 230).all()
