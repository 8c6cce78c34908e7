from sales.models import DailyProductSales


def list_daily_sales():
    """Return (date, product name, units sold, revenue) for each DailyProductSales with sales."""
    rows = DailyProductSales.objects.exclude(units_sold=0, revenue=0)
    return [
        (str(row.local_date), row.product.name, row.units_sold, f"{row.revenue:.2f}")
        for row in rows.order_by("local_date", "product__name")
    ]
