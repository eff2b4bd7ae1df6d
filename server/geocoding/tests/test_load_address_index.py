import pytest
from django.core.management import call_command

from geocoding.models import Postcode
from geocoding.tests.factories import create_postcode

pytestmark = pytest.mark.django_db


def test_bundled_cities_and_zip_codes_become_searchable(search_labels):
    call_command("load_address_index")

    assert search_labels("new york")[0] == "New York, NY"
    assert search_labels("peacham")[0] == "Peacham, VT"
    assert search_labels("94117") == ["San Francisco, CA"]


def test_loaded_index_is_left_unchanged():
    create_postcode()

    call_command("load_address_index")

    assert Postcode.objects.count() == 1
