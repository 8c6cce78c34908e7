from django.urls import path

from accounts.views import app_links
from accounts.views.auth import LogoutView, SignInLinkView, VerifyView
from accounts.views.invites import InviteViewSet
from accounts.views.members import MemberViewSet, MeView
from accounts.views.organizations import CurrentOrganizationView, OrganizationsView
from core.routers import ApiRouter

router = ApiRouter()
router.register("invites", InviteViewSet, basename="invite")
router.register("members", MemberViewSet, basename="member")

urlpatterns = [
    path(".well-known/apple-app-site-association", app_links.get_apple_association),
    path(".well-known/assetlinks.json", app_links.get_android_association),
    path("auth/link", SignInLinkView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("auth/open", app_links.render_open_page),
    path("auth/verify", VerifyView.as_view()),
    path("me", MeView.as_view()),
    path("orgs", OrganizationsView.as_view()),
    path("orgs/current", CurrentOrganizationView.as_view()),
    *router.urls,
]
