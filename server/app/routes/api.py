from fastapi import FastAPI
from starlette.types import Lifespan

from app.routes import analyze, health, suggest

METERED_PATHS = (analyze.PATH, suggest.PATH)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI document depends on."""
    api = FastAPI(
        title="Togs API",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive documentation loads its scripts from a third party's CDN.
        docs=None,
        # Telemetry logs would carry validation input and exception messages.
        telemetry={"logs": False, "tracing": False},
    )
    for router in (analyze.router, suggest.router, health.router):
        api.include_router(router)
    return api
