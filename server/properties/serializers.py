from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from geocoding.resolution import MAX_ADDRESS_LENGTH, MAX_UNIT_LENGTH
from geocoding.serializers import PointInputSerializer
from geocoding.spatial import MAX_LATITUDE, BoundingBox
from properties.models import Property
from properties.selectors import PropertyOrder, get_public_rank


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


class CategoryAveragesSerializer(serializers.Serializer):
    layout = serializers.FloatField()
    condition = serializers.FloatField()
    light = serializers.FloatField()
    location = serializers.FloatField()
    value = serializers.FloatField()


class PublicRankSerializer(serializers.Serializer):
    rank = serializers.IntegerField()
    property_count = serializers.IntegerField(help_text="Reviewed properties within a mile.")


class PropertyDetailSerializer(PropertySerializer):
    category_averages = CategoryAveragesSerializer(allow_null=True)
    public_rank = serializers.SerializerMethodField()

    @extend_schema_field(PublicRankSerializer(allow_null=True))
    def get_public_rank(self, instance: Property) -> dict[str, int] | None:
        return get_public_rank(instance)


class DuplicatePropertyListSerializer(serializers.Serializer):
    results = PropertySerializer(many=True)


class MapPinSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    address = serializers.CharField()
    unit = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    review_count = serializers.IntegerField()
    avg_score = serializers.FloatField()


class MapClusterSerializer(serializers.Serializer):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    property_count = serializers.IntegerField()


class MapContentSerializer(serializers.Serializer):
    pins = MapPinSerializer(many=True)
    clusters = MapClusterSerializer(many=True)


class PropertyInputSerializer(PointInputSerializer):
    address = serializers.CharField(max_length=MAX_ADDRESS_LENGTH)
    unit = serializers.CharField(max_length=MAX_UNIT_LENGTH, allow_blank=True, required=False)


class NearbyQuerySerializer(PointInputSerializer):
    order = serializers.ChoiceField(PropertyOrder.choices, default=PropertyOrder.DISTANCE)


class MapQuerySerializer(serializers.Serializer):
    bbox = serializers.CharField(
        help_text="`west,south,east,north` in degrees. Across the antimeridian, west exceeds east."
    )

    def validate_bbox(self, text: str) -> BoundingBox:
        try:
            bbox = BoundingBox(*map(float, text.split(",")))
        except (TypeError, ValueError) as error:
            message = "Expected four numbers: west,south,east,north."
            raise serializers.ValidationError(message) from error
        if not (abs(bbox.west) <= 180 and abs(bbox.east) <= 180):
            raise serializers.ValidationError("Expected west and east between -180 and 180.")
        if not -90 <= bbox.south <= bbox.north <= 90:
            raise serializers.ValidationError("Expected -90 <= south <= north <= 90.")
        return bbox._replace(south=_clamp_latitude(bbox.south), north=_clamp_latitude(bbox.north))


def _clamp_latitude(lat: float) -> float:
    return max(-MAX_LATITUDE, min(lat, MAX_LATITUDE))
