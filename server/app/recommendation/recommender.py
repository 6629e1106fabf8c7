"""Chooses an outfit from the candidate items of a request."""

from collections.abc import Sequence

from app.catalog import Category
from app.recommendation.accessories import (
    MAX_ACCESSORY_COUNT,
    MAX_SUGGESTION_SIZE,
    add_accessories,
)
from app.recommendation.day import build_day_conditions
from app.recommendation.pair_terms import is_one_piece
from app.recommendation.reason import build_reason
from app.recommendation.search import GarmentSearch, Slots
from app.schemas.suggest import CandidateItem, SuggestRequest, SuggestResponse


class NoValidOutfitError(Exception):
    """The items and locks of the request allow no valid outfit."""


def _group_by_category(items: Sequence[CandidateItem]) -> Slots:
    return {
        category: [item for item in items if item.category is category] for category in Category
    }


def _check_locks(locked: Slots) -> None:
    for category, items in locked.items():
        limit = MAX_ACCESSORY_COUNT if category is Category.ACCESSORY else 1
        if len(items) > limit:
            raise NoValidOutfitError(
                f"lockedItemIds has {len(items)} items of category {category}; the limit is {limit}"
            )


def _build_garment_slots(available: Slots, locked: Slots, needs_outerwear: bool) -> Slots:
    """Apply the locks, and remove the tops and outerwear that cannot complete an outfit."""
    slots = {category: locked[category] or available[category] for category in Category}
    max_garment_count = MAX_SUGGESTION_SIZE - len(locked[Category.ACCESSORY])
    fits_four_garments = max_garment_count >= 4
    allows_separates = bool(slots[Category.BOTTOM]) and (fits_four_garments or not needs_outerwear)
    slots[Category.TOP] = [
        top
        for top in slots[Category.TOP]
        if (not locked[Category.BOTTOM] if is_one_piece(top) else allows_separates)
    ]
    if not needs_outerwear and not fits_four_garments:
        slots[Category.OUTERWEAR] = []
    return slots


class OutfitRecommender:
    def recommend(self, request: SuggestRequest) -> SuggestResponse:
        """Return the best outfit and its reason, or raise `NoValidOutfitError`."""
        day = build_day_conditions(request)
        items_by_id = {item.id: item for item in request.items}
        available = _group_by_category(request.items)
        locked = _group_by_category(
            [items_by_id[item_id] for item_id in dict.fromkeys(request.locked_item_ids)]
        )
        _check_locks(locked)
        needs_outerwear = bool(
            available[Category.OUTERWEAR]
            if day.is_outerwear_required
            else locked[Category.OUTERWEAR]
        )
        excluded_outfits = [
            [items_by_id[item_id] for item_id in item_ids if item_id in items_by_id]
            for item_ids in request.excluded_item_id_sets
        ]

        slots = _build_garment_slots(available, locked, needs_outerwear)
        search = GarmentSearch(day, excluded_outfits, locked[Category.ACCESSORY], needs_outerwear)
        garments = search.find_best_garments(slots)
        if garments is None:
            raise NoValidOutfitError(
                "items must include shoes and either a top and a bottom or a one-piece, "
                "in a combination that can contain all of lockedItemIds"
            )
        outfit = add_accessories(
            garments, locked[Category.ACCESSORY], available[Category.ACCESSORY], day
        )
        return SuggestResponse(
            item_ids=[item.id for item in outfit], reason=build_reason(outfit, day)
        )
