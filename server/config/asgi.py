import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

from core.body_limits import BodySizeLimitMiddleware  # noqa: E402 (needs Django's setup)
from notifications.consumers import LiveConsumer  # noqa: E402 (needs Django's setup)

socket_routes = [path("live", LiveConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
application = ProtocolTypeRouter(
    {"http": BodySizeLimitMiddleware(http_application), "websocket": URLRouter(socket_routes)}
)

# Each full garbage collection would otherwise scan every imported module, which stops all requests
# for about 40 ms. The URL patterns are loaded first, because they import most of the modules.
import_module(settings.ROOT_URLCONF)
gc.collect()
gc.freeze()
