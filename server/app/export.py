"""`python -m app.export` prints the JSON from which the app's API files are generated."""

import json
from dataclasses import asdict
from typing import Any

from pydantic.alias_generators import to_camel

from app.catalog import GARMENT_TYPES, GarmentType
from app.colors import NAMED_COLORS, NamedColor
from app.recommendation.day import COLD_FEELS_LIKE_C, WARMTH_THRESHOLDS_C, WET_PRECIP_PROB
from app.recommendation.pair_terms import BELTED_TYPES
from app.routes.api import create_api


def _to_camel_case_dict(record: GarmentType | NamedColor) -> dict[str, Any]:
    return {to_camel(name): value for name, value in asdict(record).items()}


def main() -> None:
    export = {
        "openapi": create_api().openapi(),
        "garmentTypes": [_to_camel_case_dict(entry) for entry in GARMENT_TYPES.values()],
        "namedColors": [_to_camel_case_dict(entry) for entry in NAMED_COLORS],
        "outfitRules": {
            "warmthThresholdsC": WARMTH_THRESHOLDS_C,
            "coldFeelsLikeC": COLD_FEELS_LIKE_C,
            "wetPrecipProb": WET_PRECIP_PROB,
            "beltedTypes": BELTED_TYPES,
        },
    }
    print(json.dumps(export))


if __name__ == "__main__":
    main()
