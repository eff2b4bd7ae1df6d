import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("porchnote")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

# Each task is idempotent and catches up on missed runs.
SCHEDULES_BY_TASK = {
    "accounts.tasks.delete_expired_auth_records": crontab(minute=0),
    "opinion_requests.tasks.expire_overdue_requests": crontab(minute=15),
    "sharing.tasks.delete_ended_share_links": crontab(minute=30, hour=9),
    "visits.tasks.delete_orphaned_photo_files": crontab(minute=45, hour=9),
}
app.conf.beat_schedule = {
    task: {"task": task, "schedule": schedule} for task, schedule in SCHEDULES_BY_TASK.items()
}
