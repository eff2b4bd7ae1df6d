from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.validation import validate_body, validate_query
from sharing.models import ShareLink
from sharing.selectors import list_own_links
from sharing.serializers import (
    ShareLinkInputSerializer,
    ShareLinkQuerySerializer,
    ShareLinkSerializer,
)
from sharing.services import create_share_link, revoke_share_link


@extend_schema_view(get=extend_schema(parameters=[ShareLinkQuerySerializer]))
class ShareLinkListView(ListAPIView):
    serializer_class = ShareLinkSerializer
    throttle_scope = "share_link"

    def get_queryset(self) -> QuerySet[ShareLink]:
        query = validate_query(self.request, ShareLinkQuerySerializer)
        return list_own_links(user=get_request_user(self.request), **query)

    @extend_schema(request=ShareLinkInputSerializer, responses={201: ShareLinkSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_body(request, ShareLinkInputSerializer)
        link = create_share_link(user=get_request_user(request), **fields)
        return Response(ShareLinkSerializer(link).data, status=201)


class ShareLinkDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, token: str) -> Response:
        revoke_share_link(user=get_request_user(request), token=token)
        return Response(status=204)
