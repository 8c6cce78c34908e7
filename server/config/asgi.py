import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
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
