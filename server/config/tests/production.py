"""Runs Python with production settings. Nothing in these tests connects to the named services."""

import os
import subprocess
import sys

from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "PATH": os.environ["PATH"],
    "DATABASE_URL": "postgres://fillrun@database.invalid/fillrun",
    "EMAIL_URL": "smtp+tls://mail.invalid:587",
    "MEDIA_ROOT": "/var/lib/fillrun/media",
    "PUBLIC_URL": "https://fillrun.example.com",
    "REDIS_URL": "redis://redis.invalid/0",
    "SECRET_KEY": "0123456789abcdef" * 4,
}


def run_manage_command(*arguments, **overrides):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=PRODUCTION_ENVIRONMENT | overrides,
        capture_output=True,
        text=True,
    )
