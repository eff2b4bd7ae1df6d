from rest_framework import serializers

from properties.serializers import PropertySerializer, PublicRankSerializer
from reviews.serializers import ConcernSerializer


class ScoreComparisonSerializer(serializers.Serializer):
    score = serializers.FloatField(allow_null=True)
    nearby_score = serializers.FloatField(allow_null=True)
    difference = serializers.FloatField(allow_null=True)


class CategoryComparisonsSerializer(serializers.Serializer):
    layout = ScoreComparisonSerializer()
    condition = ScoreComparisonSerializer()
    light = ScoreComparisonSerializer()
    location = ScoreComparisonSerializer()
    value = ScoreComparisonSerializer()


class ScoreHistoryPointSerializer(serializers.Serializer):
    created_at = serializers.DateTimeField()
    time_fraction = serializers.FloatField(help_text="0 at the first review, 1 at the latest.")
    review_score = serializers.FloatField()
    running_average = serializers.FloatField()


class PositiveSummarySerializer(serializers.Serializer):
    text = serializers.CharField()
    review_count = serializers.IntegerField()


class SellerReportSerializer(serializers.Serializer):
    property = PropertySerializer()
    public_rank = PublicRankSerializer(allow_null=True)
    nearby_property_count = serializers.IntegerField()
    overall = ScoreComparisonSerializer()
    categories = CategoryComparisonsSerializer()
    score_history = ScoreHistoryPointSerializer(many=True)
    positives = PositiveSummarySerializer(many=True)
    concerns = ConcernSerializer(many=True)
    answered_concern_count = serializers.IntegerField()
