import shutil

import pytest
from django.db import transaction
from django.test import override_settings

from tests.support.dataset import create_dataset


@pytest.fixture(scope="package")
def dataset(django_db_setup, django_db_blocker, tmp_path_factory):
    """Creates the dataset once, in a transaction within which each test runs in a savepoint."""
    with django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("dataset_media")):
            created_dataset = create_dataset()
        yield created_dataset
        transaction.set_rollback(True)


@pytest.fixture(autouse=True)
def isolate_media_directory(settings, dataset):
    """Overrides the root fixture, whose directory is empty."""
    settings.MEDIA_ROOT = dataset.media_directory.with_name("dataset_media_copy")
    shutil.copytree(dataset.media_directory, settings.MEDIA_ROOT, dirs_exist_ok=True)
