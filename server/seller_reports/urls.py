from django.urls import path

from seller_reports.views import SellerReportView

urlpatterns = [path("properties/<uuid:property_id>/seller-report", SellerReportView.as_view())]
