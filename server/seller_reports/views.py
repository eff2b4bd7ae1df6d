from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from listings.selectors import get_approved_claim
from seller_reports.selectors import build_seller_report
from seller_reports.serializers import SellerReportSerializer


class SellerReportView(APIView):
    @extend_schema(responses=SellerReportSerializer)
    def get(self, request: Request, property_id: UUID) -> Response:
        claim = get_approved_claim(user=get_request_user(request), property_id=property_id)
        report = build_seller_report(claim.property)
        return Response(SellerReportSerializer(report, context={"request": request}).data)
