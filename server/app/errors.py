"""Every error response has the body `ErrorResponse`, whichever layer produces it."""

from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.schemas.error import ErrorCode, ErrorResponse

STATUS_BY_CODE = {
    ErrorCode.MALFORMED_REQUEST: 400,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.TOO_MANY_PIXELS: 413,
    ErrorCode.UNSUPPORTED_IMAGE_FORMAT: 415,
    ErrorCode.EMPTY_IMAGE: 422,
    ErrorCode.CORRUPT_IMAGE: 422,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.NO_VALID_OUTFIT: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.OVERLOADED: 503,
}

_COMMON_CODES = (
    ErrorCode.MALFORMED_REQUEST,
    ErrorCode.REQUEST_TOO_LARGE,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.RATE_LIMITED,
    ErrorCode.INTERNAL_ERROR,
    ErrorCode.OVERLOADED,
)
_FRAMEWORK_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
_RETRY_AFTER_HEADER = {
    "Retry-After": {"description": "Seconds to wait.", "schema": {"type": "integer"}}
}
_MAX_REPORTED_FIELD_COUNT = 5


class ApiError(HTTPException):
    """An error for the client. FastAPI re-raises only `HTTPException` while it reads a body."""

    def __init__(self, code: ErrorCode, message: str, retry_after_seconds: int | None = None):
        headers = None if retry_after_seconds is None else {"Retry-After": str(retry_after_seconds)}
        super().__init__(STATUS_BY_CODE[code], message, headers)
        self.code = code

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.detail)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


def describe_errors(*route_codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route from `route_codes` and the common codes."""
    codes = (*_COMMON_CODES, *route_codes)
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in codes if STATUS_BY_CODE[code] == status),
            "headers": _RETRY_AFTER_HEADER if status in (429, 503) else None,
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = _FRAMEWORK_CODE_BY_STATUS.get(error.status_code, ErrorCode.MALFORMED_REQUEST)
        response = ApiError(code, error.detail).to_response()
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default body would echo the input, which can be a whole wardrobe.
        message = "; ".join(
            f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
            for field_error in error.errors()[:_MAX_REPORTED_FIELD_COUNT]
        )
        return ApiError(ErrorCode.INVALID_REQUEST, message).to_response()
