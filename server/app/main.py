"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.formparsers import MultiPartParser

from app.config import Settings
from app.errors import add_error_handlers
from app.middleware.body_limit import MAX_BODY_BYTES, BodyLimitMiddleware
from app.middleware.metering import MeteringMiddleware
from app.middleware.unhandled_errors import UnhandledErrorMiddleware
from app.routes.api import METERED_PATHS, create_api
from app.services import AnalyzerLoader, Services, start_services


def create_app(settings: Settings, load_analyzer: AnalyzerLoader) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Services]]:
        async with start_services(settings, load_analyzer) as services:
            yield {"services": services}

    # Starlette writes an upload to a temporary file once it exceeds this size.
    MultiPartParser.spool_max_size = MAX_BODY_BYTES

    app = create_api(run_lifespan)
    add_error_handlers(app)
    # A request passes through these in reverse order.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(MeteringMiddleware, paths=METERED_PATHS)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST"],
        expose_headers=["Retry-After"],
    )
    return app
