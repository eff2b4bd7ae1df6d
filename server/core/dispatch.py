"""Hands messages to Redis after a commit, so that no write fails or waits because of Redis."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore

from django.conf import settings
from django.db import transaction

# Bounds the memory that a long Redis outage can take.
MAX_PENDING_DISPATCH_COUNT = 1000

logger = logging.getLogger(__name__)
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="dispatch")
_pending_dispatch_semaphore = BoundedSemaphore(MAX_PENDING_DISPATCH_COUNT)


def dispatch_after_commit(send_message: Callable[[], object]) -> None:
    """Call `send_message` after the transaction commits. A failure is logged, never raised."""
    run = _run_in_background if settings.DISPATCH_IN_BACKGROUND else _run_logging_errors
    transaction.on_commit(lambda: run(send_message))


def _run_in_background(send_message: Callable[[], object]) -> None:
    if not _pending_dispatch_semaphore.acquire(blocking=False):
        logger.error("Dropped a message: %d are already pending.", MAX_PENDING_DISPATCH_COUNT)
        return
    future = _executor.submit(_run_logging_errors, send_message)
    future.add_done_callback(lambda _future: _pending_dispatch_semaphore.release())


def _run_logging_errors(send_message: Callable[[], object]) -> None:
    try:
        send_message()
    except Exception:
        logger.exception("Failed to dispatch a message.")
