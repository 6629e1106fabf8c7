import logging
import traceback

from starlette.types import ASGIApp, Receive, Scope, Send

from app.errors import ApiError
from app.schemas.error import ErrorCode

logger = logging.getLogger(__name__)


class UnhandledErrorMiddleware:
    """Answers 500 and logs the traceback without the exception's message, which can quote input.

    Starlette re-raises after a 500 handler, and Uvicorn would then log that message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        try:
            await self._app(scope, receive, send)
        except Exception as error:
            frames = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s\n%s", type(error).__name__, frames)
            response = ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error.").to_response()
            await response(scope, receive, send)
