from typing import Literal

from pydantic import Field

from app.schemas.base import ApiModel


class HealthResponse(ApiModel):
    status: Literal["ok", "degraded"] = Field(
        description="`degraded` while the database is down: requests are served without a limit."
    )
    model: Literal["ready"] = Field(description="The server listens only once the model is loaded.")
    database: Literal["up", "down"]
