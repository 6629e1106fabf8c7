from fastapi import APIRouter

from app.errors import ApiError, describe_errors
from app.recommendation.recommender import NoValidOutfitError
from app.schemas.error import ErrorCode
from app.schemas.suggest import SuggestRequest, SuggestResponse
from app.services import ServicesDependency

PATH = "/v1/suggest"

router = APIRouter()


@router.post(
    PATH, operation_id="suggestOutfit", responses=describe_errors(ErrorCode.NO_VALID_OUTFIT)
)
async def suggest_outfit(request: SuggestRequest, services: ServicesDependency) -> SuggestResponse:
    """Choose an outfit from the candidate items, and give the reason."""
    try:
        return await services.suggestion_pool.run_job(
            lambda: services.recommender.recommend(request)
        )
    except NoValidOutfitError as error:
        raise ApiError(ErrorCode.NO_VALID_OUTFIT, str(error)) from error
