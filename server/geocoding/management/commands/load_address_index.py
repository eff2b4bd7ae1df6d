from typing import Any

from django.core.management.base import BaseCommand

from geocoding.importing.bundled import load_bundled_index
from geocoding.models import City, Postcode


class Command(BaseCommand):
    help = "Loads US cities and ZIP codes from the installed packages, without a download."

    def handle(self, *args: Any, **options: Any) -> None:
        load_bundled_index()
        self.stdout.write(
            f"Loaded {City.objects.count():,} cities and {Postcode.objects.count():,} ZIP codes."
        )
