"""Settings for every environment. docs/deployment.md describes the environment variables."""

from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from celery.schedules import crontab

from config.environment import (
    env,
    read_options,
    read_origin,
    read_rate,
    read_url,
    require_variables,
)

BASE_DIR = Path(__file__).resolve().parent.parent
DEBUG = env.bool("DEBUG", default=False)
STORAGE_BACKEND = env.str("STORAGE_BACKEND", default="")

require_variables(
    ["DATABASE_URL", "EMAIL_URL", "PUBLIC_URL", "SECRET_KEY"]
    + ([] if STORAGE_BACKEND else ["MEDIA_ROOT"])
    + ([] if DEBUG else ["REDIS_URL"])
)

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = read_origin("PUBLIC_URL", ["http", "https"] if DEBUG else ["https"])
REDIS_URL = env.str("REDIS_URL", default="") and read_url("REDIS_URL", ["redis", "rediss"])

# Django

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "drf_standardized_errors",
    "core",
    "accounts",
    "catalog",
    "imports",
    "machines",
    "notifications",
    "routes",
    "sales",
    "sync",
    "visits",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "core.middleware.HealthExemptCommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

# Photos and import files

MEDIA_ROOT = env.str("MEDIA_ROOT", default="")
STORAGES = {
    "default": {
        "BACKEND": STORAGE_BACKEND or "django.core.files.storage.FileSystemStorage",
        "OPTIONS": read_options("STORAGE_OPTIONS"),
    }
}

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s[%(process)d] %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Replaces the handlers of Django, which prints nothing without DEBUG, and of uvicorn.
    "loggers": {
        "django": {"handlers": []},
        "uvicorn.access": {"handlers": ["console"], "propagate": False},
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
    },
}

# Security. uvicorn takes the scheme and client address from X-Forwarded-Proto and X-Forwarded-For,
# but only from a proxy in FORWARDED_ALLOW_IPS, so Django and DRF must not read those headers.

ALLOWED_HOSTS = ["*"] if DEBUG else [urlsplit(PUBLIC_URL).hostname]
CSRF_COOKIE_SECURE = True
SECURE_HSTS_SECONDS = 0 if DEBUG else 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_REDIRECT_EXEMPT = ["^health$"]
SECURE_SSL_HOST = urlsplit(PUBLIC_URL).netloc
SECURE_SSL_REDIRECT = not DEBUG

# Request body sizes in bytes, which core.body_limits enforces

DATA_UPLOAD_MAX_MEMORY_SIZE = 2_000_000
MAX_BODY_BYTES_BY_PATH = {"/visits/*/photos": 10_000_000, "/imports/upload": 31_000_000}

# Database

DATABASES = {"default": env.db_url_config(read_url("DATABASE_URL", ["postgres", "postgresql"]))}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # Seconds that a request waits for a connection. The app gives up on a request after 20.
    "timeout": 15,
}
POSTGRESQL_OPTIONS = [
    # The JIT compiler takes up to 600 ms on queries that run in a few without it.
    "-c jit=off",
    # The planner sizes a route's index scan by one machine's lines, and would run it on one core.
    "-c min_parallel_index_scan_size=0",
]
DATABASES["default"]["OPTIONS"].setdefault("options", " ".join(POSTGRESQL_OPTIONS))
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"]["TEST"] = {"CHARSET": "UTF8", "TEMPLATE": "template0"}

# Mail

vars().update(env.email_url_config(read_url("EMAIL_URL", list(env.EMAIL_SCHEMES))))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str(
    "EMAIL_FROM", default=f"Fillrun <no-reply@{urlsplit(PUBLIC_URL).hostname}>"
)

# Universal links and App Links. Without these, a mailed link opens a page that opens the app.

APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERT_FINGERPRINTS = env.list("ANDROID_CERT_FINGERPRINTS", default=[])

# Redis: cache, channel layer and Celery broker

MEMORY_CACHE: dict[str, Any] = {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}
MEMORY_CHANNEL_LAYER: dict[str, Any] = {"BACKEND": "channels.layers.InMemoryChannelLayer"}
# Requests continue without Redis, so they must not wait long for it.
REDIS_TIMEOUT_SECONDS = 1
REDIS_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}

CACHES = {"default": MEMORY_CACHE, "fallback": MEMORY_CACHE}
CHANNEL_LAYERS = {"default": MEMORY_CHANNEL_LAYER}
if REDIS_URL:
    CACHES["default"] = {**env.cache("REDIS_URL"), "OPTIONS": REDIS_OPTIONS}
    CHANNEL_LAYERS["default"] = {
        # Unlike RedisChannelLayer, it keeps group members beyond 24 hours and a Redis restart.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_OPTIONS}]},
    }

CELERY_BROKER_URL = REDIS_URL or "memory://localhost"
# socket_timeout must exceed the 1 second for which a worker's read blocks.
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_OPTIONS, "socket_timeout": 2, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# One immediate retry replaces a pooled connection that a Redis restart has closed.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": schedule}
    for task, schedule in [
        ("notifications.tasks.send_morning_alerts", crontab(minute="*/5")),
        ("visits.tasks.resume_repricing", crontab(minute="*/5")),
        ("notifications.tasks.delete_old_notifications", crontab(minute="17", hour="3")),
        ("accounts.tasks.delete_expired_codes", crontab(minute="7")),
        ("routes.tasks.delete_expired_assignments", crontab(minute="47", hour="3")),
        ("imports.tasks.delete_expired_imports", crontab(minute="37")),
    ]
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["accounts.permissions.IsManager"],
    "DEFAULT_RENDERER_CLASSES": ["core.camel_case.CamelCaseRenderer"],
    "DEFAULT_PARSER_CLASSES": ["core.camel_case.CamelCaseParser"],
    "DEFAULT_PAGINATION_CLASS": "core.pagination.PagePagination",
    "DEFAULT_SCHEMA_CLASS": "core.schema.ApiSchema",
    "DEFAULT_THROTTLE_CLASSES": ["accounts.throttling.UserThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        # An hourly rate admits a whole depot at once, and still keeps code guessing slow.
        "auth": read_rate("AUTH_THROTTLE_RATE", default="1000/hour"),
        "link": read_rate("LINK_THROTTLE_RATE", default="10/hour"),
        "user": read_rate("USER_THROTTLE_RATE", default="3000/minute"),
    },
    "NUM_PROXIES": 0,
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}
DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_FORMATTER_CLASS": "core.errors.CamelCaseExceptionFormatter",
    "EXCEPTION_HANDLER_CLASS": "core.errors.ApiExceptionHandler",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Fillrun API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "core.schema.add_error_responses",
    ],
    "ENUM_NAME_OVERRIDES": {
        "CorrectionKind": "visits.models.CorrectionKind",
        "DecimalSeparator": "imports.models.DecimalSeparator",
        "ErrorType": "core.errors.ERROR_TYPES",
        "ImportErrorCode": "imports.errors.JobErrorCode",
        "ImportField": "imports.fields.Field",
        "ImportKind": "imports.fields.ImportKind",
        "ImportStatus": "imports.models.ImportStatus",
        "KitStatus": "routes.models.KitStatus",
        "NotificationType": "notifications.models.NotificationType",
        "RemovalReason": "visits.models.RemovalReason",
        "Role": "accounts.models.Role",
        "RowErrorCode": "imports.errors.RowErrorCode",
        "RowOutcome": "imports.report.RowOutcome",
        "ServiceReason": "machines.rules.ServiceReason",
        "StopOutcome": "routes.models.StopOutcome",
        "VisitKind": "visits.models.VisitKind",
    },
}
