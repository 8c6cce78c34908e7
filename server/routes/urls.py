from core.routers import ApiRouter
from routes.views import KitViewSet, RouteViewSet

router = ApiRouter()
router.register("routes", RouteViewSet, basename="route")
router.register("kits", KitViewSet, basename="kit")

urlpatterns = router.urls
