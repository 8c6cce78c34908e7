from django.urls import path

from sales.views import MachineSalesView, ProductSalesView, SalesExportView, SalesSummaryView

urlpatterns = [
    path("sales", SalesSummaryView.as_view()),
    path("sales/products", ProductSalesView.as_view()),
    path("sales/machines", MachineSalesView.as_view()),
    path("sales/export", SalesExportView.as_view()),
]
