from enum import StrEnum

from app.schemas.base import ApiModel


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = "malformed_request"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REQUEST_TOO_LARGE = "request_too_large"
    TOO_MANY_PIXELS = "too_many_pixels"
    UNSUPPORTED_IMAGE_FORMAT = "unsupported_image_format"
    EMPTY_IMAGE = "empty_image"
    CORRUPT_IMAGE = "corrupt_image"
    INVALID_REQUEST = "invalid_request"
    NO_VALID_OUTFIT = "no_valid_outfit"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    OVERLOADED = "overloaded"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
