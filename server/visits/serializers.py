import re

from django.core.files.uploadedfile import UploadedFile
from django.utils import timezone
from rest_framework import serializers

from core.fields import StrictFloatField
from core.scores import MAX_SCORE, MIN_SCORE
from properties.serializers import PropertySerializer
from visits.fields import CommaSeparatedIdsField, OfflineTextField
from visits.models import MAX_CAPTION_LENGTH, MAX_NOTE_LENGTH, Room, VisitStatus
from visits.parsers import refuse_oversized_photo
from visits.photo_files import PhotoSize

LISTING_URL_PATTERN = re.compile(r"^https?://\S+$", re.IGNORECASE)


def build_score_field() -> serializers.IntegerField:
    return serializers.IntegerField(
        min_value=MIN_SCORE, max_value=MAX_SCORE, allow_null=True, default=None
    )


def build_quantity_field(max_value: int) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=0, max_value=max_value, allow_null=True, default=None)


class VisitScoresSerializer(serializers.Serializer):
    layout = build_score_field()
    condition = build_score_field()
    light = build_score_field()
    location = build_score_field()
    value = build_score_field()


class ListingAttributesSerializer(serializers.Serializer):
    price = build_quantity_field(1_000_000_000)
    bedroom_count = build_quantity_field(99)
    bathroom_count = StrictFloatField(min_value=0, max_value=99, allow_null=True, default=None)
    square_feet = build_quantity_field(1_000_000)
    monthly_hoa_dues = build_quantity_field(100_000)
    url = serializers.CharField()


class ListingAttributesInputSerializer(ListingAttributesSerializer):
    url = serializers.RegexField(LISTING_URL_PATTERN, max_length=2000, allow_blank=True, default="")


class PhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    taken_at = serializers.DateTimeField()
    room = serializers.CharField()
    caption = serializers.CharField()


class VisitSerializer(serializers.Serializer):
    """A visit as its owner sees it."""

    id = serializers.UUIDField()
    version = serializers.IntegerField()
    mutation_ids = serializers.ListField(child=serializers.UUIDField())
    property = PropertySerializer()
    visited_on = serializers.DateField()
    note = serializers.CharField()
    scores = VisitScoresSerializer()
    overall_override = serializers.IntegerField(allow_null=True)
    computed_score = serializers.FloatField(allow_null=True)
    status = serializers.ChoiceField(VisitStatus.choices)
    listing_attributes = ListingAttributesSerializer()
    photos = PhotoSerializer(many=True)
    cover_photo_id = serializers.UUIDField(allow_null=True)
    rank = serializers.IntegerField()
    updated_at = serializers.DateTimeField()


class VisitConflictSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField()
    visit = VisitSerializer()


class VisitVersionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    version = serializers.IntegerField()
    mutation_id = serializers.UUIDField(help_text="The mutation that produced `version`.")


class VisitManifestSerializer(serializers.Serializer):
    visits = VisitVersionSerializer(many=True, help_text="In rank order.")
    deleted_visit_ids = serializers.ListField(child=serializers.UUIDField())
    deleted_photo_ids = serializers.ListField(child=serializers.UUIDField())


class PhotoLabelInputSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    room = serializers.ChoiceField(Room.choices, allow_blank=True, default="")
    caption = OfflineTextField(max_length=MAX_CAPTION_LENGTH, default="")


class PhotoInputSerializer(PhotoLabelInputSerializer):
    id = serializers.UUIDField(source="photo_id")
    visit_id = serializers.UUIDField()
    file = serializers.FileField()
    taken_at = serializers.DateTimeField(default=timezone.now)

    def validate_file(self, file: UploadedFile) -> UploadedFile:
        refuse_oversized_photo(len(file))
        return file


class VisitInputSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="visit_id")
    mutation_id = serializers.UUIDField()
    base_version = serializers.IntegerField(min_value=0, help_text="0 for a new visit.")
    base_mutation_id = serializers.UUIDField(
        required=False, help_text="The mutation that produced `baseVersion`."
    )
    property_id = serializers.UUIDField()
    visited_on = serializers.DateField()
    note = OfflineTextField(max_length=MAX_NOTE_LENGTH)
    scores = VisitScoresSerializer()
    overall_override = build_score_field()
    status = serializers.ChoiceField(VisitStatus.choices, required=False)
    listing_attributes = ListingAttributesInputSerializer(required=False)
    cover_photo_id = serializers.UUIDField(allow_null=True, required=False)
    photo_labels = PhotoLabelInputSerializer(many=True, required=False)
    rank = serializers.IntegerField(min_value=1, required=False)


class VisitOrderInputSerializer(serializers.Serializer):
    visit_ids = serializers.ListField(child=serializers.UUIDField())


class VisitQuerySerializer(serializers.Serializer):
    ids = CommaSeparatedIdsField(required=False, help_text="Comma-separated. Omit for all visits.")


class PhotoQuerySerializer(serializers.Serializer):
    size = serializers.ChoiceField(PhotoSize.choices, default=PhotoSize.FULL.value)
