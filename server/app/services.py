"""The objects that live as long as the server, and the dependency that gives them to a route."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, closing
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from app.config import Settings
from app.database.connection import Database
from app.database.maintenance import maintain_database
from app.database.rate_limiter import RateLimiter
from app.database.request_counter import RequestCounter
from app.recommendation.recommender import OutfitRecommender
from app.vision.analyzer import GarmentAnalyzer
from app.worker_pool import WorkerPool

AnalyzerLoader = Callable[[], GarmentAnalyzer]


@dataclass(frozen=True)
class Services:
    analyzer: GarmentAnalyzer
    recommender: OutfitRecommender
    inference_pool: WorkerPool
    suggestion_pool: WorkerPool
    database: Database
    rate_limiter: RateLimiter
    request_counter: RequestCounter


@asynccontextmanager
async def start_services(
    settings: Settings, load_analyzer: AnalyzerLoader
) -> AsyncIterator[Services]:
    with (
        closing(Database(settings.database_url)) as database,
        closing(WorkerPool(settings.inference_worker_count, settings.queue_size)) as inference_pool,
        # Its own pool keeps suggestions out of the photo queue. The GIL limits it to one worker.
        closing(WorkerPool(1, settings.queue_size)) as suggestion_pool,
    ):
        services = Services(
            analyzer=load_analyzer(),
            recommender=OutfitRecommender(),
            inference_pool=inference_pool,
            suggestion_pool=suggestion_pool,
            database=database,
            rate_limiter=RateLimiter(database, settings),
            request_counter=RequestCounter(database),
        )
        async with maintain_database(services.rate_limiter, services.request_counter):
            yield services


async def get_services(request: Request) -> Services:
    services: Services = request.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
