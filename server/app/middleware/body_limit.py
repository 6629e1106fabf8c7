from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.vision.decoding import MAX_PHOTO_BYTES, create_size_error

_MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_BODY_BYTES = MAX_PHOTO_BYTES + _MULTIPART_OVERHEAD_BYTES


class BodyLimitMiddleware:
    """Stops reading a body past `MAX_BODY_BYTES`. Starlette's own limit answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(Headers(scope=scope).get("content-length", 0)) > MAX_BODY_BYTES:
                raise create_size_error()
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES:
                raise create_size_error()
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
