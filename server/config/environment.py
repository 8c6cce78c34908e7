"""Readers of environment variables that fail at startup, with the variable's name."""

import re
from typing import Any
from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

RATE_PATTERN = re.compile(r"[1-9]\d*/(second|minute|hour|day)")

env = environ.Env()


def require_variables(names: list[str]) -> None:
    if missing_names := [name for name in names if not env.str(name, default="")]:
        raise ImproperlyConfigured(
            f"Missing environment variables: {', '.join(missing_names)}. See docs/deployment.md."
        )


def read_url(name: str, schemes: list[str]) -> str:
    url: str = env.str(name)
    if not any(url.startswith(f"{scheme}://") for scheme in schemes):
        # The value is omitted because it can hold a password.
        raise ImproperlyConfigured(f"{name} must be a URL with the scheme {' or '.join(schemes)}.")
    return url


def read_origin(name: str, schemes: list[str]) -> str:
    origin = read_url(name, schemes).rstrip("/")
    parts = urlsplit(origin)
    if not parts.hostname or origin != f"{parts.scheme}://{parts.netloc}":
        raise ImproperlyConfigured(f"{name} = {origin} must have a host and no path.")
    return origin


def read_rate(name: str, default: str) -> str:
    rate: str = env.str(name, default=default)
    if not RATE_PATTERN.fullmatch(rate):
        raise ImproperlyConfigured(f"{name} = {rate} must be a rate such as {default}.")
    return rate


def read_options(name: str) -> dict[str, Any]:
    try:
        return dict(env.json(name, default={}))
    except (TypeError, ValueError):
        raise ImproperlyConfigured(f"{name} must be a JSON object.") from None
