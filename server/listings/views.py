from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsAgent
from core.validation import validate_body
from listings.selectors import find_listing_agent, find_unreleased_claim
from listings.serializers import ClaimInputSerializer, ClaimSerializer, PropertyListingSerializer
from listings.services import create_claim, release_claim


class ClaimCreateView(APIView):
    permission_classes = [IsAgent]

    @extend_schema(request=ClaimInputSerializer, responses={201: ClaimSerializer})
    def post(self, request: Request) -> Response:
        claim = create_claim(
            agent=get_request_user(request), **validate_body(request, ClaimInputSerializer)
        )
        return Response(ClaimSerializer(claim).data, status=201)


class ClaimDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, claim_id: UUID) -> Response:
        release_claim(agent=get_request_user(request), claim_id=claim_id)
        return Response(status=204)


class PropertyListingView(APIView):
    @extend_schema(responses=PropertyListingSerializer)
    def get(self, request: Request, property_id: UUID) -> Response:
        user = get_request_user(request)
        listing = {
            "listing_agent": find_listing_agent(property_id=property_id),
            "own_claim": find_unreleased_claim(user=user, property_id=property_id),
        }
        return Response(PropertyListingSerializer(listing).data)
