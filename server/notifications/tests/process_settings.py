"""Settings of the processes that test_redis.py starts."""

import os

from config.settings import *  # noqa: F403 (extends the real settings)

# Keeps a development worker on the same Redis from taking the test's tasks.
CELERY_TASK_DEFAULT_QUEUE = os.environ["TEST_QUEUE_NAME"]
