from catalog.views import MachinePriceViewSet, ProductViewSet, WarehouseViewSet
from core.routers import ApiRouter

router = ApiRouter()
router.register("products", ProductViewSet, basename="product")
router.register("warehouses", WarehouseViewSet, basename="warehouse")
router.register("machines", MachinePriceViewSet, basename="machine-price")

urlpatterns = router.urls
