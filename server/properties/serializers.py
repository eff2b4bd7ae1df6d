from rest_framework import serializers


class PropertySerializer(serializers.Serializer):
    """The public fields of a property, as nested in visits, reviews and requests."""

    id = serializers.UUIDField()
    address = serializers.CharField()
    unit = serializers.CharField()
    city = serializers.CharField()
    region = serializers.CharField()
    postcode = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    place_ref = serializers.CharField(allow_null=True)
    review_count = serializers.IntegerField()
    avg_score = serializers.FloatField(allow_null=True)
