from core.routers import ApiRouter
from imports.views import ImportViewSet

router = ApiRouter()
router.register("imports", ImportViewSet, basename="import")

urlpatterns = router.urls
