"""The web pages that hand a mailed link over to the app."""

import re

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from accounts.mail import format_link_code
from accounts.services.sign_in import LINK_TOKEN_LENGTH
from accounts.tokens import CODE_ALPHABET, normalize_code

APP_ID = "com.fillrun.app"
LINK_TOKEN_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{LINK_TOKEN_LENGTH}}}")


@require_safe
@never_cache
def render_open_page(request: HttpRequest) -> HttpResponse:
    """Offer to open the app. Never looks the token up, because mail scanners follow links."""
    token = normalize_code(request.GET.get("token", ""))
    if LINK_TOKEN_PATTERN.fullmatch(token):
        context = {"app_url": f"fillrun://auth/open?token={token}", "code": format_link_code(token)}
        response = render(request, "accounts/open_app.html", context)
    else:
        response = render(request, "accounts/open_app.html", status=400)
    response["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
    response["Referrer-Policy"] = "no-referrer"
    return response


@require_safe
def get_apple_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404
    app = {"appIDs": [f"{settings.APPLE_TEAM_ID}.{APP_ID}"], "components": [{"/": "/auth/open"}]}
    return JsonResponse({"applinks": {"details": [app]}})


@require_safe
def get_android_association(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERT_FINGERPRINTS:
        raise Http404
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
