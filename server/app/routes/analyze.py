from base64 import b64encode
from typing import Annotated

from fastapi import APIRouter, File, UploadFile
from fastapi.concurrency import run_in_threadpool

from app.catalog import GARMENT_TYPES
from app.errors import describe_errors
from app.schemas.analyze import AnalyzeResponse
from app.schemas.error import ErrorCode
from app.services import ServicesDependency
from app.vision.analyzer import GarmentAnalysis
from app.vision.decoding import MAX_MEGAPIXELS, MAX_PHOTO_MEGABYTES, decode_photo, open_photo

PATH = "/v1/analyze"

_PHOTO_DESCRIPTION = (
    f"JPEG, PNG or WebP, at most {MAX_PHOTO_MEGABYTES} MB and {MAX_MEGAPIXELS} megapixels."
)

router = APIRouter()


@router.post(
    PATH,
    operation_id="analyzePhoto",
    responses=describe_errors(
        ErrorCode.TOO_MANY_PIXELS,
        ErrorCode.UNSUPPORTED_IMAGE_FORMAT,
        ErrorCode.EMPTY_IMAGE,
        ErrorCode.CORRUPT_IMAGE,
    ),
)
async def analyze_photo(
    photo: Annotated[UploadFile, File(description=_PHOTO_DESCRIPTION)], services: ServicesDependency
) -> AnalyzeResponse:
    """Cut out and tag the garment in a photo. The photo stays in memory for this request only."""
    # The header is checked outside the inference pool, so that a rejection never waits in a queue.
    image = await run_in_threadpool(open_photo, await photo.read())
    analysis = await services.inference_pool.run_job(
        lambda: services.analyzer.analyze(decode_photo(image))
    )
    return _build_response(analysis)


def _build_response(analysis: GarmentAnalysis) -> AnalyzeResponse:
    garment_type = GARMENT_TYPES[analysis.ranked_types[0]] if analysis.ranked_types else None
    return AnalyzeResponse(
        cutout_png=b64encode(analysis.cutout_png).decode() if analysis.cutout_png else None,
        category=garment_type.category if garment_type else None,
        type=garment_type.name if garment_type else None,
        alternative_types=analysis.ranked_types[1:3],
        colors=analysis.colors if garment_type else [],
        seasons=list(garment_type.seasons) if garment_type else [],
        warmth=garment_type.warmth if garment_type else None,
        formality=garment_type.formality if garment_type else None,
    )
