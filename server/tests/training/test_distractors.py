import numpy as np
import pytest

from training.backgrounds import erase_garment
from training.distractors import FOREARM_LENGTH, crop_hand

HAND_AT_EACH_BORDER = {
    "left": [(0, 40), (29, 40), (29, 49), (0, 49)],
    "right": [(99, 40), (70, 40), (70, 49), (99, 49)],
    "top": [(40, 0), (40, 29), (49, 29), (49, 0)],
    "bottom": [(40, 99), (40, 70), (49, 70), (49, 99)],
}


@pytest.mark.parametrize("border", HAND_AT_EACH_BORDER)
def test_cropped_hand_is_horizontal_whichever_border_it_enters_from(border):
    hand = crop_hand(np.zeros((100, 100, 3), np.uint8), HAND_AT_EACH_BORDER[border])
    assert hand.shape == (10, FOREARM_LENGTH + 28, 4)


def test_erased_room_has_no_pixel_of_the_garment():
    mask = np.zeros((80, 60), np.uint8)
    mask[10:70, 20:55] = 255
    photo = np.where(mask[..., None], np.uint8([255, 0, 0]), np.uint8([0, 0, 255]))

    assert (erase_garment(photo, mask) == (0, 0, 255)).all()
