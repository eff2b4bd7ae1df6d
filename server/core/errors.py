"""Refusals that services raise. Clients match on `code`, never on `message`."""

from rest_framework import status
from rest_framework.exceptions import APIException


class ApiError(APIException):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(detail=message, code=code)


class BadRequestError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST


class UnauthorizedError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class GoneError(ApiError):
    status_code = status.HTTP_410_GONE


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class QuotaExceededError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
