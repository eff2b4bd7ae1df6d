import pytest

from config.celery import SCHEDULES_BY_TASK, app


@pytest.mark.parametrize("task_name", SCHEDULES_BY_TASK)
def test_scheduled_task_exists(task_name):
    app.loader.import_default_modules()

    assert task_name in app.tasks
