from django.urls import path

from notifications.views import NotificationViewSet

urlpatterns = [
    path("notifications", NotificationViewSet.as_view({"get": "list", "patch": "mark_read"})),
    path("notifications/push-messages", NotificationViewSet.as_view({"get": "list_push_messages"})),
    path("notifications/unread-count", NotificationViewSet.as_view({"get": "count_unread"})),
]
