import gc
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from geocoding.bulk_insert import vacuum_tables
from geocoding.importing.importer import ImportSummary, import_address_file
from geocoding.importing.postcode_lookup import PostcodeLookup
from geocoding.importing.readers import AddressFileError
from geocoding.models import Address, Postcode, Street, VocabularyWord

# At the default of 700 objects, scanning the batches for cycles takes a fifth of the CPU time.
GARBAGE_COLLECTION_THRESHOLD = 100_000


class Command(BaseCommand):
    help = (
        "Adds street addresses from OpenAddresses CSV or GeoJSON lines, or from the National "
        "Address Database text export. Files can be gzipped."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", metavar="FILE", nargs="+", type=Path)

    def handle(self, *args: Any, paths: list[Path], **options: Any) -> None:
        for path in paths:
            if not path.is_file():
                raise CommandError(f"{path}: No such file.")
        if not Postcode.objects.exists():
            raise CommandError("The index has no ZIP codes. Run load_address_index first.")
        gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
        postcode_lookup = PostcodeLookup()
        for path in paths:
            try:
                self.import_file(path, postcode_lookup)
            except (AddressFileError, OSError) as error:
                raise CommandError(f"{path}: {error}") from error
            except KeyboardInterrupt:
                raise CommandError("Interrupted. Run the command again to add the rest.") from None
        vacuum_tables(Address, Street, VocabularyWord)

    def import_file(self, path: Path, postcode_lookup: PostcodeLookup) -> None:
        # `disable=None` hides the bar when the output is not a terminal.
        with tqdm(
            desc=path.name, total=path.stat().st_size, unit="B", unit_scale=True, disable=None
        ) as progress_bar:
            summary = import_address_file(
                path, postcode_lookup, lambda offset: progress_bar.update(offset - progress_bar.n)
            )
        self.write_summary(path, summary)
        if summary.skipped_counts.total() == summary.row_count:
            raise AddressFileError("No row holds a usable address. Expected one address per line.")

    def write_summary(self, path: Path, summary: ImportSummary) -> None:
        self.stdout.write(
            f"{path.name}: {summary.row_count:,} rows, {summary.added_count:,} added, "
            f"{summary.duplicate_count:,} already indexed, "
            f"{summary.skipped_counts.total():,} skipped"
        )
        for reason, row_count in summary.skipped_counts.most_common():
            self.stdout.write(f"  {row_count:,} skipped: {reason}")
