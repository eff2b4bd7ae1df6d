from rest_framework.generics import ListAPIView

from accounts.permissions import HasFullAccount
from agents.pagination import FeedPagination
from reviews.models import Review
from reviews.serializers import ReviewSerializer


class FeedView(ListAPIView):
    permission_classes = [HasFullAccount]
    serializer_class = ReviewSerializer
    # The paginator narrows this to followed agents, because that query needs the cursor.
    queryset = Review.objects.filter_published()
    pagination_class = FeedPagination
