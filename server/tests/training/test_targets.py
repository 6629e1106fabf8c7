from app.vision.labels import TYPE_NAMES
from training.dataset import read_labeled_photos
from training.targets import (
    COLOR_NAMES,
    Votes,
    build_target,
    compute_type_logit_offsets,
    read_votes,
)

NAMES = ("black", "navy", "gray")


def test_label_counts_as_much_as_all_votes():
    assert build_target(NAMES, "black", {"navy": 5, "gray": 5}).tolist() == [0.5, 0.25, 0.25]


def test_label_without_votes_is_certain():
    assert build_target(NAMES, "navy", {}).tolist() == [0, 1, 0]


def test_votes_for_an_unknown_name_are_ignored():
    assert build_target(NAMES, "navy", {"other": 10}).tolist() == [0, 1, 0]


def test_offsets_favor_the_label_over_the_voted_type(data_directory, monkeypatch):
    [shirt] = read_labeled_photos(data_directory, "garments", "train")
    monkeypatch.setitem(read_votes(), "first", Votes(image="first", types={"blouse": 10}))

    offsets = compute_type_logit_offsets([shirt])

    assert offsets[TYPE_NAMES.index("blouse")] < 0 < offsets[TYPE_NAMES.index("shirt")]


def test_type_votes_use_known_names():
    voted_names = {name for votes in read_votes().values() for name in votes.types}
    assert voted_names - set(TYPE_NAMES) == {"other"}


def test_color_votes_use_known_names():
    assert {name for votes in read_votes().values() for name in votes.colors} == set(COLOR_NAMES)
