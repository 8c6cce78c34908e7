from core.routers import ApiRouter
from machines.views import MachineViewSet, SlotViewSet

router = ApiRouter()
router.register("machines", MachineViewSet, basename="machine")
router.register("slots", SlotViewSet, basename="slot")

urlpatterns = router.urls
