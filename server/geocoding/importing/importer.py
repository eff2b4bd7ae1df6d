from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from geocoding.importing.cleaning import SkippedRecordError, clean_record
from geocoding.importing.postcode_lookup import PostcodeLookup
from geocoding.importing.readers import read_records
from geocoding.services import add_imported_addresses

BATCH_SIZE = 25_000


@dataclass
class ImportSummary:
    row_count: int = 0
    added_count: int = 0
    skipped_counts: Counter[str] = field(default_factory=Counter)

    @property
    def duplicate_count(self) -> int:
        return self.row_count - self.added_count - self.skipped_counts.total()


def import_address_file(
    path: Path, postcode_lookup: PostcodeLookup, report_progress: Callable[[int], object]
) -> ImportSummary:
    """Import `path` in one transaction per batch. `report_progress` gets the file's offset."""
    summary = ImportSummary()
    with path.open("rb") as file:
        records = read_records(file, is_gzipped=path.suffix.lower() == ".gz")
        while batch := list(islice(records, BATCH_SIZE)):
            rows = []
            for record in batch:
                try:
                    rows.append(clean_record(record, postcode_lookup))
                except SkippedRecordError as error:
                    summary.skipped_counts[str(error)] += 1
            summary.row_count += len(batch)
            summary.added_count += add_imported_addresses(rows=rows)
            report_progress(file.tell())
    return summary
