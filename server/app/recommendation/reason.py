"""The one-line reason. It has no temperature figure, so that it is right in both units."""

from collections.abc import Sequence

from app.catalog import Category, Occasion
from app.recommendation.day import DayConditions, get_target_warmth
from app.recommendation.harmony import ColorRelation, get_color_relation, get_main_color
from app.schemas.suggest import CandidateItem

TEMPERATURE_ADJECTIVES = {1: "hot", 2: "warm", 3: "mild", 4: "chilly", 5: "cold"}
STRONG_LIGHTNESS_CONTRAST = 0.35
OCCASION_PHRASES = {
    Occasion.EVERYDAY: "a {} day",
    Occasion.WORK: "a {} day at work",
    Occasion.SPORTS: "sport on a {} day",
    Occasion.DATE: "a date on a {} day",
    Occasion.PARTY: "a party on a {} day",
}


def describe_item(item: CandidateItem) -> str:
    """Return the name that the app shows for the item, such as "olive sweater"."""
    color = get_main_color(item)
    noun = " ".join(item.type.split()) or item.category.value
    return f"{color.name} {noun}" if color else noun


def _describe_pairing(top: CandidateItem, paired_item: CandidateItem) -> str:
    top_name, paired_name = describe_item(top), describe_item(paired_item)
    top_color, paired_color = get_main_color(top), get_main_color(paired_item)
    if top_color and paired_color:
        relation = get_color_relation(top_color, paired_color)
        if relation is ColorRelation.SIMILAR or top_color.name == paired_color.name:
            return f"{top_name} in tone with {paired_name}"
        lightness_contrast = abs(top_color.lightness - paired_color.lightness)
        if relation is ColorRelation.OPPOSITE or lightness_contrast >= STRONG_LIGHTNESS_CONTRAST:
            return f"{top_name} against {paired_name}"
    return f"{top_name} with {paired_name}"


def _describe_outerwear_cause(day: DayConditions) -> str:
    if day.is_wet:
        return "the snow" if day.is_snowy else "the rain"
    return "the cold" if get_target_warmth(day.temp_c) >= 4 else "the cooler hours"


def _describe_day(day: DayConditions) -> str:
    if day.is_wet:
        adjective = "snowy" if day.is_snowy else "rainy"
    else:
        adjective = TEMPERATURE_ADJECTIVES[get_target_warmth(day.temp_c)]
        adjective += ", sunny" if day.is_sunny else ""
    return OCCASION_PHRASES[day.occasion].format(adjective)


def build_reason(outfit: Sequence[CandidateItem], day: DayConditions) -> str:
    items = {item.category: item for item in outfit}
    paired_item = items.get(Category.BOTTOM, items[Category.SHOES])
    pairing = _describe_pairing(items[Category.TOP], paired_item)
    coat = items.get(Category.OUTERWEAR)
    if coat and (day.is_wet or day.is_cold):
        reason = f"{pairing}, and the {describe_item(coat)} for {_describe_outerwear_cause(day)}."
    elif coat:
        reason = f"{pairing}, under the {describe_item(coat)} for {_describe_day(day)}."
    else:
        reason = f"{pairing} for {_describe_day(day)}."
    return reason[0].upper() + reason[1:]
