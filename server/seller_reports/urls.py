from django.urls import path

from seller_reports import views

urlpatterns = [
    path("properties/<uuid:property_id>/seller-report", views.SellerReportView.as_view())
]
