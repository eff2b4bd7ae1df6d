from collections import Counter, deque
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from django.db import connection

from geocoding.importing.cleaning import SkippedRecordError, clean_record
from geocoding.importing.postcode_lookup import PostcodeLookup
from geocoding.importing.readers import SourceRecord, read_records
from geocoding.services import AddressRow, add_imported_addresses

BATCH_SIZE = 20_000
# PostgreSQL takes up to three times as long to index a batch as Python takes to prepare it.
WRITER_COUNT = 3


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
    """Import `path` batch by batch. `report_progress` gets the file's offset."""
    summary = ImportSummary()
    pending_writes: deque[Future[int]] = deque()
    with path.open("rb") as file, ThreadPoolExecutor(WRITER_COUNT) as executor:
        records = read_records(file, is_gzipped=path.suffix.lower() == ".gz")
        while batch := list(islice(records, BATCH_SIZE)):
            rows = _clean_batch(batch, postcode_lookup, summary)
            # Waiting for a writer bounds the number of batches in memory.
            if len(pending_writes) == WRITER_COUNT:
                summary.added_count += pending_writes.popleft().result()
            pending_writes.append(executor.submit(_write_batch, rows))
            report_progress(file.tell())
    summary.added_count += sum(write.result() for write in pending_writes)
    return summary


def _clean_batch(
    batch: list[SourceRecord | None], postcode_lookup: PostcodeLookup, summary: ImportSummary
) -> list[AddressRow]:
    rows = []
    for record in batch:
        try:
            rows.append(clean_record(record, postcode_lookup))
        except SkippedRecordError as error:
            summary.skipped_counts[str(error)] += 1
    summary.row_count += len(batch)
    return rows


def _write_batch(rows: list[AddressRow]) -> int:
    try:
        return add_imported_addresses(rows=rows)
    finally:
        # Django opens a connection for each thread, and closes it only after a request.
        connection.close()
