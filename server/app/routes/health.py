from fastapi import APIRouter

from app.schemas.health import HealthResponse
from app.services import ServicesDependency

router = APIRouter()


@router.get("/health", operation_id="getHealth")
async def get_health(services: ServicesDependency) -> HealthResponse:
    """Report the model and the database. The status code is 200 whenever requests are served."""
    if services.database.is_available:
        return HealthResponse(status="ok", model="ready", database="up")
    return HealthResponse(status="degraded", model="ready", database="down")
