from uuid import uuid4

import pytest

from geocoding.models import Address, Street, VocabularyWord
from geocoding.services import add_property_to_index, remove_property_from_index
from geocoding.tests.factories import SAN_FRANCISCO, create_addresses

pytestmark = pytest.mark.django_db


def add_property():
    property_id = uuid4()
    add_property_to_index(property_id=property_id, address="12 Foxglove Ln", **SAN_FRANCISCO)
    return property_id


@pytest.mark.parametrize("text", ["12 foxg", "12 foxgolve lane"])
def test_added_property_is_found_without_a_place_ref(search_results, text):
    add_property()

    [result] = search_results(text)

    assert (result["address"], result["placeRef"]) == ("12 Foxglove Ln", None)


@pytest.mark.parametrize("model", [Address, Street, VocabularyWord])
def test_removed_property_leaves_no_rows(model):
    remove_property_from_index(property_id=add_property())

    assert not model.objects.exists()


def test_removing_one_unit_keeps_the_address_of_another(search_labels):
    add_property()

    remove_property_from_index(property_id=add_property())

    assert search_labels("12 foxglove") == ["12 Foxglove Ln, San Francisco"]


def test_removing_a_property_keeps_the_imported_address(search_labels):
    property_id = add_property()
    create_addresses("12 Foxglove Ln")

    remove_property_from_index(property_id=property_id)

    assert search_labels("12 foxglove") == ["12 Foxglove Ln, San Francisco"]


def test_imported_address_replaces_the_added_property_in_results(search_results):
    add_property()
    create_addresses("12 Foxglove Ln", lat=37.7701)

    [result] = search_results("12 foxglove", lat=37.77, lng=-122.447)

    assert result["lat"] == 37.7701
