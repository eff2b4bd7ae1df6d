from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer


class CamelCaseJSONRenderer(JSONRenderer):
    """Caches each converted key. The library's renderer runs a regex for every key of every row."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(_camelize_keys(data), *args, **kwargs)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {camelize_key(key): _camelize_keys(value) for key, value in data.items()}
    if isinstance(data, (list, tuple)):
        return [_camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    return camelize_re.sub(underscore_to_camel, key)
