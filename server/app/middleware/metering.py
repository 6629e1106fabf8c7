from collections.abc import Collection

from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.errors import ApiError
from app.schemas.error import ErrorCode
from app.services import get_services


class MeteringMiddleware:
    """Applies the rate limit to requests for `paths`, and counts their responses.

    A route dependency would run only after FastAPI has received and parsed the whole body.
    """

    def __init__(self, app: ASGIApp, paths: Collection[str]) -> None:
        self._app = app
        self._paths = paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] not in self._paths:
            await self._app(scope, receive, send)
            return

        request = Request(scope)
        services = await get_services(request)

        async def count_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                services.request_counter.count_response(scope["path"], message["status"])
            await send(message)

        client_address = request.client.host if request.client else ""
        retry_after_seconds = await services.rate_limiter.count_request(client_address)
        if retry_after_seconds is None:
            await self._app(scope, receive, count_and_send)
        else:
            error = ApiError(
                ErrorCode.RATE_LIMITED, "Too many requests from this address.", retry_after_seconds
            )
            await error.to_response()(scope, receive, count_and_send)
