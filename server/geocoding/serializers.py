from rest_framework import serializers

from core.fields import SearchTextField
from geocoding.fields import LatitudeField, LongitudeField
from geocoding.results import ResultType


class SearchQuerySerializer(serializers.Serializer):
    q = SearchTextField()
    lat = LatitudeField(required=False, help_text="With `lng`, prefers results near this point.")
    lng = LongitudeField(required=False)


class PointInputSerializer(serializers.Serializer):
    lat = LatitudeField()
    lng = LongitudeField()


class GeoResultSerializer(serializers.Serializer):
    result_type = serializers.ChoiceField(ResultType.choices)
    address = serializers.CharField(allow_blank=True)
    unit = serializers.CharField(allow_blank=True)
    city = serializers.CharField(allow_blank=True)
    region = serializers.CharField(allow_blank=True)
    postcode = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    place_ref = serializers.CharField(allow_null=True)


class GeoResultListSerializer(serializers.Serializer):
    results = GeoResultSerializer(many=True)
