from django.http import HttpRequest, HttpResponsePermanentRedirect
from django.middleware.common import CommonMiddleware


class HealthExemptCommonMiddleware(CommonMiddleware):
    """Skips the ALLOWED_HOSTS check for /health, which a load balancer requests by IP address."""

    def process_request(self, request: HttpRequest) -> HttpResponsePermanentRedirect | None:
        return None if request.path == "/health" else super().process_request(request)
