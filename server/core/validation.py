"""Runs an input serializer over a request, for views that then call a service."""

from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.request import Request
from rest_framework.serializers import Serializer


def validate_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    return _validate_data(request.data, serializer_class)


def validate_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    return _validate_data(underscoreize(request.query_params.dict()), serializer_class)


def _validate_data(data: Any, serializer_class: type[Serializer]) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
