from app.catalog import GARMENT_TYPES
from app.recommendation.recommender import OutfitRecommender
from app.schemas.suggest import CandidateItem, SuggestRequest, WeatherSummary

BLACK = "#141414"


def build_item(type_name, color=BLACK, **overrides):
    """Build an item with catalog defaults. Its id is `type_name` unless overridden."""
    garment_type = GARMENT_TYPES[type_name]
    fields = {
        "id": type_name,
        "category": garment_type.category,
        "type": type_name,
        "colors": [color],
        "warmth": garment_type.warmth,
        "formality": garment_type.formality,
    }
    return CandidateItem(**fields | overrides)


def build_weather(temp_c=20, precip_prob=0, conditions="Cloudy"):
    return WeatherSummary(
        temp_c=temp_c,
        feels_like_c=temp_c,
        precip_prob=precip_prob,
        conditions=conditions,
    )


def recommend_outfit(items, **overrides):
    """`items` holds `CandidateItem`s, or type names for items with catalog defaults."""
    fields = {
        "items": [build_item(item) if isinstance(item, str) else item for item in items],
        "occasion": "everyday",
        "weather": build_weather(),
    }
    return OutfitRecommender().recommend(SuggestRequest(**fields | overrides))
