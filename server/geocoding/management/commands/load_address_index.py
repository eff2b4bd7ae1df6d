from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from geocoding.importing.bundled import load_bundled_index
from geocoding.models import City, Postcode


class Command(BaseCommand):
    help = "Loads US cities and ZIP codes from the installed packages, without a download."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--replace", action="store_true", help="load them again after a package upgrade"
        )

    def handle(self, *args: Any, replace: bool, **options: Any) -> None:
        if replace or not Postcode.objects.exists():
            load_bundled_index()
        city_count, postcode_count = City.objects.count(), Postcode.objects.count()
        self.stdout.write(f"The index has {city_count:,} cities and {postcode_count:,} ZIP codes.")
