import pytest

from app.recommendation.recommender import NoValidOutfitError
from tests.recommendation.builders import build_item, build_weather, recommend_outfit

BASICS = ["t-shirt", "jeans", "sneakers"]
RED, GREEN, NAVY, WHITE, OLIVE = "#D62F33", "#96C24E", "#263659", "#F1F1F1", "#62653F"


def test_dress_gets_no_bottom():
    assert recommend_outfit(["dress", "jeans", "flats"]).item_ids == ["dress", "flats"]


def test_locked_bottom_rules_out_a_dress():
    with pytest.raises(NoValidOutfitError):
        recommend_outfit(["dress", "jeans", "flats"], locked_item_ids=["jeans"])


def test_two_locked_tops_are_refused_with_the_category():
    with pytest.raises(NoValidOutfitError, match="2 items of category top"):
        recommend_outfit([*BASICS, "shirt"], locked_item_ids=["t-shirt", "shirt"])


def test_cold_day_gets_the_warm_coat():
    outfit = recommend_outfit([*BASICS, "jacket", "puffer jacket"], weather=build_weather(-5))
    assert "puffer jacket" in outfit.item_ids


def test_summer_storm_gets_the_lightest_coat():
    outfit = recommend_outfit([*BASICS, "coat", "jacket"], weather=build_weather(26, 90))
    assert "jacket" in outfit.item_ids


def test_warm_dry_day_gets_no_jacket():
    assert recommend_outfit([*BASICS, "jacket"]).item_ids == BASICS


def test_warm_day_gets_no_jacket_to_avoid_a_repeat():
    outfit = recommend_outfit([*BASICS, "jacket"], excluded_item_id_sets=[BASICS])
    assert outfit.item_ids == BASICS


@pytest.mark.parametrize("accessory", ["belt", "scarf"])
def test_locked_accessory_rules_out_a_bottom_that_does_not_suit_it(accessory):
    outfit = recommend_outfit(
        ["t-shirt", "shorts", build_item("jeans", days_since_last_use=1), "sneakers", accessory],
        weather=build_weather(27),
        locked_item_ids=[accessory],
    )
    assert "jeans" in outfit.item_ids


@pytest.mark.parametrize(
    ("garments", "is_belt_expected"),
    [(["t-shirt", "jeans"], True), (["t-shirt", "skirt"], False), (["dress"], False)],
)
def test_belt_is_added_only_to_a_belted_bottom(garments, is_belt_expected):
    outfit = recommend_outfit([*garments, "sneakers", "belt"])
    assert ("belt" in outfit.item_ids) is is_belt_expected


def test_locked_blazer_avoids_a_hoodie_in_a_closet_wider_than_the_beam():
    others = [
        build_item(type_name, id=f"{type_name}-{index}")
        for type_name in ("jeans", "sneakers")
        for index in range(5)
    ]
    outfit = recommend_outfit(
        ["hoodie", build_item("sweater", days_since_last_use=2), "blazer", *others],
        locked_item_ids=["blazer"],
    )
    assert "sweater" in outfit.item_ids


def test_mild_work_day_gets_a_blazer():
    outfit = recommend_outfit(["shirt", "trousers", "dress shoes", "blazer"], occasion="work")
    assert "blazer" in outfit.item_ids


def test_blazer_is_not_paired_with_sweatpants_even_to_avoid_a_repeat():
    outfit = recommend_outfit(
        [*BASICS, "sweatpants", "blazer"],
        weather=build_weather(12),
        excluded_item_id_sets=[[*BASICS, "blazer"]],
    )
    assert "sweatpants" not in outfit.item_ids


@pytest.mark.parametrize(
    ("shoes", "weather"),
    [
        ("slippers", build_weather(30)),
        ("sandals", build_weather(30, 80)),
        ("sandals", build_weather(10)),
    ],
)
def test_unwearable_shoes_lose_to_shoes_worn_yesterday(shoes, weather):
    items = ["t-shirt", "jeans", shoes, build_item("sneakers", days_since_last_use=1)]
    assert "sneakers" in recommend_outfit(items, weather=weather).item_ids


def test_rain_prefers_boots():
    outfit = recommend_outfit(["sweater", "jeans", "flats", "boots"], weather=build_weather(13, 80))
    assert "boots" in outfit.item_ids


def test_everyday_rain_prefers_recent_sneakers_to_heels():
    items = ["shirt", "skirt", "heels", build_item("sneakers", days_since_last_use=1)]
    assert "sneakers" in recommend_outfit(items, weather=build_weather(26, 90)).item_ids


def test_chilly_day_prefers_a_recent_coat_to_a_blazer():
    items = ["shirt", "trousers", "heels", "blazer", build_item("coat", days_since_last_use=1)]
    assert "coat" in recommend_outfit(items, weather=build_weather(6)).item_ids


def test_neutral_bottom_beats_a_clashing_one():
    items = [
        build_item("t-shirt", RED),
        build_item("jeans", GREEN, id="clashing"),
        build_item("jeans", NAVY, id="neutral"),
        "sneakers",
    ]
    assert "neutral" in recommend_outfit(items).item_ids


def test_favorite_beats_an_equal_item():
    items = [*BASICS, build_item("t-shirt", id="favorite", favorite=True)]
    assert "favorite" in recommend_outfit(items).item_ids


def test_unused_item_outranks_a_recent_one():
    items = [build_item("jeans", id="recent", days_since_last_use=2), *BASICS]
    assert "jeans" in recommend_outfit(items).item_ids


def test_previous_top_loses_to_any_other_top():
    items = [build_item("t-shirt", days_since_last_use=1), "sweater", "jeans", "sneakers"]
    assert "sweater" in recommend_outfit(items).item_ids


def test_oldest_excluded_outfit_returns_when_all_are_excluded():
    oldest = ["polo", "jeans", "sneakers"]
    outfit = recommend_outfit([*BASICS, "polo"], excluded_item_id_sets=[BASICS, oldest])
    assert outfit.item_ids == oldest


@pytest.mark.parametrize(("offset", "expected_top"), [(-1, "t-shirt"), (1, "sweatshirt")])
def test_warmth_offset_shifts_the_choice(offset, expected_top):
    items = [*BASICS, "sweatshirt"]
    outfit = recommend_outfit(items, weather=build_weather(16), warmth_offset=offset)
    assert expected_top in outfit.item_ids


@pytest.mark.parametrize(
    ("accessory", "useful_weather", "other_weather"),
    [
        ("scarf", build_weather(2), build_weather(20)),
        ("sunglasses", build_weather(26, conditions="Sunny"), build_weather(26)),
    ],
)
def test_accessory_appears_only_when_it_helps(accessory, useful_weather, other_weather):
    items = [*BASICS, accessory]
    assert accessory in recommend_outfit(items, weather=useful_weather).item_ids
    assert accessory not in recommend_outfit(items, weather=other_weather).item_ids


def test_reason_names_the_colors_items_and_weather():
    items = [build_item("sweater", OLIVE), build_item("jeans", NAVY), "boots", "coat"]
    outfit = recommend_outfit(items, weather=build_weather(8, 70))
    assert outfit.reason == "Olive sweater with navy jeans, and the black coat for the rain."


def test_reason_names_the_occasion_on_a_day_without_a_coat():
    outfit = recommend_outfit([build_item("shirt", WHITE), "trousers", "flats"], occasion="work")
    assert outfit.reason == "White shirt against black trousers for a warm day at work."
