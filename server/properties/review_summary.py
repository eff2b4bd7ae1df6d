from decimal import Decimal

from geocoding.services import add_property_to_index, remove_property_from_index
from properties.map_cells import update_map_cells
from properties.models import Property


def save_review_summary(
    *,
    locked_property: Property,
    review_count: int,
    avg_score: Decimal | None,
    category_averages: dict[str, float] | None,
) -> None:
    """Store the summary of the published reviews of a property whose row the caller has locked."""
    was_reviewed = locked_property.review_count > 0
    locked_property.review_count = review_count
    locked_property.avg_score = avg_score
    locked_property.category_averages = category_averages
    locked_property.save(update_fields=["review_count", "avg_score", "category_averages"])

    if review_count > 0 and not was_reviewed:
        _publish_property(locked_property)
    elif review_count == 0 and was_reviewed:
        _unpublish_property(locked_property)


def _publish_property(locked_property: Property) -> None:
    if locked_property.place_ref is None:
        add_property_to_index(
            property_id=locked_property.id,
            address=locked_property.address,
            city=locked_property.city,
            region=locked_property.region,
            postcode=locked_property.postcode,
            lat=locked_property.lat,
            lng=locked_property.lng,
        )
    update_map_cells(point=locked_property, count_delta=1)


def _unpublish_property(locked_property: Property) -> None:
    if locked_property.place_ref is None:
        remove_property_from_index(property_id=locked_property.id)
    update_map_cells(point=locked_property, count_delta=-1)
