from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("catalog.urls")),
    path("", include("imports.urls")),
    path("", include("machines.urls")),
    path("", include("notifications.urls")),
    path("", include("routes.urls")),
    path("", include("sales.urls")),
    path("", include("sync.urls")),
    path("", include("visits.urls")),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_unknown_path"
handler500 = "core.errors.handle_server_error"
