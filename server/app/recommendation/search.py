"""Finds the best garments for a day. The work is linear in the number of candidates."""

import heapq
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from app.catalog import Category
from app.recommendation.day import DayConditions
from app.recommendation.item_terms import is_previous_top, is_unwearable, score_item
from app.recommendation.outfit_terms import score_garments
from app.recommendation.pair_terms import is_forbidden_pairing, is_one_piece, score_pair
from app.schemas.suggest import CandidateItem

SHORTLIST_SIZE = 7
BEAM_WIDTH = 24
BASE_CATEGORIES = (Category.TOP, Category.BOTTOM, Category.SHOES)

Slots = Mapping[Category, Sequence[CandidateItem]]


class PartialOutfit(NamedTuple):
    garments: tuple[CandidateItem, ...] = ()
    score: float = 0
    violation_count: int = 0


class Rank(NamedTuple):
    """Compared field by field; the lowest wins."""

    has_previous_top: bool
    violation_count: int
    is_excluded: bool
    base_recency: int
    negated_score: float


@dataclass
class GarmentSearch:
    """The search of one request. `excluded_outfits` are ordered newest first."""

    day: DayConditions
    excluded_outfits: Sequence[Sequence[CandidateItem]]
    locked_accessories: Sequence[CandidateItem]
    needs_outerwear: bool
    _excluded_garment_ids: set[frozenset[str]] = field(default_factory=set, init=False)
    _base_recencies: dict[frozenset[str], int] = field(default_factory=dict, init=False)
    _item_scores: dict[str, float] = field(default_factory=dict, init=False)
    _pair_scores: dict[tuple[str, str], float] = field(default_factory=dict, init=False)

    def __post_init__(self) -> None:
        for recency, outfit in enumerate(reversed(self.excluded_outfits), start=1):
            garments = [item for item in outfit if item.category is not Category.ACCESSORY]
            self._excluded_garment_ids.add(frozenset(item.id for item in garments))
            self._base_recencies[_get_base_ids(garments)] = recency

    def find_best_garments(self, slots: Slots) -> tuple[CandidateItem, ...] | None:
        """Return top, bottom, shoes and outerwear, or None when `slots` form no outfit."""
        shortlists = {
            category: self._shortlist_items(slots[category])
            for category in (*BASE_CATEGORIES, Category.OUTERWEAR)
        }
        layers = shortlists[Category.OUTERWEAR]
        bases = heapq.nsmallest(
            BEAM_WIDTH, self._list_bases(shortlists), key=lambda base: self._rank_base(base, layers)
        )
        layered_outfits = [self._add_garment(base, layer) for base in bases for layer in layers]
        outfits = layered_outfits if self.needs_outerwear else [*bases, *layered_outfits]
        best = min(map(self._add_outfit_terms, outfits), key=self._rank_outfit, default=None)
        return best.garments if best else None

    def _shortlist_items(self, items: Sequence[CandidateItem]) -> list[CandidateItem]:
        self._item_scores.update((item.id, score_item(item, self.day)) for item in items)
        return heapq.nsmallest(
            SHORTLIST_SIZE,
            items,
            key=lambda item: (
                is_previous_top(item),
                is_unwearable(item, self.day),
                -self._item_scores[item.id],
            ),
        )

    def _list_bases(self, shortlists: Slots) -> Iterator[PartialOutfit]:
        for top in shortlists[Category.TOP]:
            top_only = self._add_garment(PartialOutfit(), top)
            partial_outfits = (
                [top_only]
                if is_one_piece(top)
                else [self._add_garment(top_only, item) for item in shortlists[Category.BOTTOM]]
            )
            for outfit in partial_outfits:
                for shoes in shortlists[Category.SHOES]:
                    yield self._add_garment(outfit, shoes)

    def _add_garment(self, outfit: PartialOutfit, garment: CandidateItem) -> PartialOutfit:
        # A one-piece fills two slots, so that it competes fairly with a top and a bottom.
        score = outfit.score + self._item_scores[garment.id] * (2 if is_one_piece(garment) else 1)
        violation_count = outfit.violation_count + is_unwearable(garment, self.day)
        for other in (*outfit.garments, *self.locked_accessories):
            pair_ids = (other.id, garment.id)
            if pair_ids not in self._pair_scores:
                self._pair_scores[pair_ids] = score_pair(other, garment)
            score += self._pair_scores[pair_ids]
            violation_count += is_forbidden_pairing(other, garment)
        return PartialOutfit((*outfit.garments, garment), score, violation_count)

    def _add_outfit_terms(self, outfit: PartialOutfit) -> PartialOutfit:
        return outfit._replace(score=outfit.score + score_garments(outfit.garments, self.day))

    def _rank_base(self, base: PartialOutfit, layers: Sequence[CandidateItem]) -> Rank:
        """Count the violations that every required layer would add, so the beam avoids them."""
        if not self.needs_outerwear:
            return self._rank_outfit(base)
        violation_counts = (
            sum(is_forbidden_pairing(garment, layer) for garment in base.garments)
            for layer in layers
        )
        violation_count = base.violation_count + min(violation_counts, default=0)
        return self._rank_outfit(base._replace(violation_count=violation_count))

    def _is_excluded(self, garments: Sequence[CandidateItem]) -> bool:
        """An optional layer does not turn an excluded outfit into a new one."""
        return frozenset(item.id for item in garments) in self._excluded_garment_ids or (
            not self.needs_outerwear and _get_base_ids(garments) in self._excluded_garment_ids
        )

    def _rank_outfit(self, outfit: PartialOutfit) -> Rank:
        garments = outfit.garments
        return Rank(
            has_previous_top=is_previous_top(garments[0]),
            violation_count=outfit.violation_count,
            is_excluded=self._is_excluded(garments),
            base_recency=self._base_recencies.get(_get_base_ids(garments), 0),
            negated_score=-outfit.score,
        )


def _get_base_ids(garments: Sequence[CandidateItem]) -> frozenset[str]:
    """Ignore outerwear, so that outfits that differ only in it count as a repetition."""
    return frozenset(item.id for item in garments if item.category in BASE_CATEGORIES)
