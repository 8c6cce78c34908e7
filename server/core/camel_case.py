"""JSON with camelCase keys, for serializers with snake_case fields.

djangorestframework-camel-case's own parser and renderer run a regular expression for every key of
every row, which takes longer than most queries here. These convert each distinct key once.
"""

from collections.abc import Callable
from functools import cache
from typing import Any

from djangorestframework_camel_case.util import (
    camel_to_underscore,
    camelize_re,
    underscore_to_camel,
)
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser
from rest_framework.renderers import JSONRenderer


def camelize_key(key: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, key))


def convert_keys(value: Any, convert_key: Callable[[str], str]) -> Any:
    if isinstance(value, dict):
        return {convert_key(key): convert_keys(item, convert_key) for key, item in value.items()}
    if isinstance(value, list):
        return [convert_keys(item, convert_key) for item in value]
    return value


class CamelCaseParser(JSONParser):
    def parse(self, *args: Any, **kwargs: Any) -> Any:
        try:
            return convert_keys(super().parse(*args, **kwargs), cache(camel_to_underscore))
        except RecursionError:
            raise ParseError("The JSON body is nested too deeply.") from None


class CamelCaseRenderer(JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> Any:
        return super().render(convert_keys(data, cache(camelize_key)), *args, **kwargs)
