from core.routers import ApiRouter
from visits.views import PhotoViewSet, VisitViewSet

router = ApiRouter()
router.register("visits", VisitViewSet, basename="visit")
router.register("photos", PhotoViewSet, basename="photo")

urlpatterns = router.urls
