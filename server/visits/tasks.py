from collections.abc import Iterator
from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from visits.models import Photo
from visits.photo_files import PhotoSize, get_directory_path, get_file_path

# An upload writes its files before its row, so a new file without a row is not yet an orphan.
MIN_ORPHAN_AGE = timedelta(hours=1)
QUERY_BATCH_SIZE = 1000


@shared_task
def delete_photo_files(storage_paths: list[str]) -> None:
    for storage_path in storage_paths:
        for size in PhotoSize:
            default_storage.delete(get_file_path(storage_path, size))


@shared_task
def delete_orphaned_photo_files() -> None:
    """Delete the files that an interrupted upload or a failed deletion left without a row."""
    cutoff_time = timezone.now() - MIN_ORPHAN_AGE
    for size in PhotoSize:
        for file_path in _find_unreferenced_files(size):
            if default_storage.get_modified_time(file_path) < cutoff_time:
                default_storage.delete(file_path)


def _find_unreferenced_files(size: str) -> Iterator[str]:
    try:
        _, file_names = default_storage.listdir(get_directory_path(size))
    except FileNotFoundError:
        return
    for start_index in range(0, len(file_names), QUERY_BATCH_SIZE):
        batch = set(file_names[start_index : start_index + QUERY_BATCH_SIZE])
        photos = Photo.objects.filter(storage_path__in=batch)
        for file_name in batch - set(photos.values_list("storage_path", flat=True)):
            yield get_file_path(file_name, size)
