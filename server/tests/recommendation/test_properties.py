import re
from collections import Counter
from itertools import combinations

from hypothesis import given, settings
from hypothesis import strategies as st

from app.catalog import GARMENT_TYPES, Occasion
from app.recommendation.reason import describe_item
from app.recommendation.recommender import NoValidOutfitError, OutfitRecommender
from app.schemas.suggest import SuggestRequest
from tests.recommendation.builders import build_item, build_weather

SEEDED = settings(derandomize=True, deadline=None, max_examples=200)

levels = st.integers(1, 5)
colors = st.integers(0, 0xFFFFFF).map(lambda value: f"#{value:06X}")


@st.composite
def requests(draw, base_types=(), max_lock_count=0):
    type_names = [*base_types, *draw(st.lists(st.sampled_from(list(GARMENT_TYPES)), max_size=10))]
    items = [
        build_item(
            type_name,
            id=str(index),
            colors=draw(st.lists(colors, max_size=3)),
            warmth=draw(levels),
            formality=draw(levels),
            days_since_last_use=draw(st.none() | st.integers(0, 40)),
        )
        for index, type_name in enumerate(type_names)
    ]
    return SuggestRequest(
        items=items,
        occasion=draw(st.sampled_from(Occasion)),
        weather=build_weather(
            draw(st.integers(-30, 45)),
            draw(st.integers(0, 100)),
            draw(st.sampled_from(["Sunny", "Rain", "Snow"])),
        ),
        locked_item_ids=draw(st.permutations([item.id for item in items]))[
            : draw(st.integers(0, max_lock_count))
        ],
    )


complete_requests = requests(base_types=("t-shirt", "jeans", "sneakers"))


def is_valid_outfit(outfit, request):
    counts = Counter(item.category for item in outfit)
    has_one_piece = any(GARMENT_TYPES[item.type].is_one_piece for item in outfit)
    needs_outerwear = request.weather.feels_like_c < 15 or request.weather.precip_prob >= 60
    owns_outerwear = any(item.category == "outerwear" for item in request.items)
    return (
        len({item.id for item in outfit}) == len(outfit) <= 5
        and (counts["top"], counts["bottom"], counts["shoes"]) == (1, int(not has_one_piece), 1)
        and int(needs_outerwear and owns_outerwear) <= counts["outerwear"] <= 1
        and counts["accessory"] <= 2
        and {item.id for item in outfit} >= set(request.locked_item_ids)
    )


def recommend_items(request):
    response = OutfitRecommender().recommend(request)
    return [item for item in request.items if item.id in response.item_ids], response.reason


@SEEDED
@given(requests(base_types=("sneakers",), max_lock_count=3))
def test_outfit_is_valid_or_no_valid_outfit_exists(request):
    try:
        outfit, _ = recommend_items(request)
    except NoValidOutfitError:
        subsets = (subset for size in range(2, 6) for subset in combinations(request.items, size))
        assert not any(is_valid_outfit(subset, request) for subset in subsets)
    else:
        assert is_valid_outfit(outfit, request)


@SEEDED
@given(complete_requests)
def test_reason_names_the_top_and_has_no_figure(request):
    outfit, reason = recommend_items(request)
    top = next(item for item in outfit if item.category == "top")
    assert reason.lower().startswith(describe_item(top))
    assert not re.search(r"\d", reason)


@SEEDED
@given(complete_requests)
def test_reason_mentions_precipitation_exactly_when_it_is_likely(request):
    _, reason = recommend_items(request)
    assert bool(re.search("rain|snow", reason)) == (request.weather.precip_prob >= 60)


@SEEDED
@given(complete_requests)
def test_previous_top_is_chosen_only_when_every_top_is_one(request):
    outfit, _ = recommend_items(request)

    def has_non_previous_top(items):
        return any(item.category == "top" and item.days_since_last_use != 1 for item in items)

    assert has_non_previous_top(outfit) == has_non_previous_top(request.items)
