import socket
import subprocess
import sys
from contextlib import contextmanager

from django.conf import settings


@contextmanager
def start_process(module_arguments, **popen_options):
    """Run `python -m` with module_arguments until the block ends."""
    command = [sys.executable, "-m", *module_arguments]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, **popen_options) as process:
        try:
            yield
        finally:
            process.kill()


@contextmanager
def start_web_process(**popen_options):
    """Yield uvicorn's loopback port. Requests wait in the socket's backlog until it is up."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        arguments = ["uvicorn", "config.asgi:application", f"--fd={listener.fileno()}"]
        with start_process(arguments, pass_fds=[listener.fileno()], **popen_options):
            # Only uvicorn keeps the socket open, so requests fail at once if it exits.
            listener.close()
            yield port
