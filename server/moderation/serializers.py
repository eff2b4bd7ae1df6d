from rest_framework import serializers

from moderation.models import ReportReason


class ReviewReportSerializer(serializers.Serializer):
    reason = serializers.ChoiceField(ReportReason.choices)


class AuthorBlockSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    author_name = serializers.CharField(source="get_author_name")
    created_at = serializers.DateTimeField()
