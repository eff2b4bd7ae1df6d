"""Records everything that one request emits or changes."""

import logging
from contextlib import contextmanager
from dataclasses import dataclass
from io import StringIO

from django.core import mail
from django.http import HttpResponse
from django.test import TestCase

from accounts.models import DeviceSession, User
from agents.models import Follow
from core.log_formatter import RedactingFormatter
from moderation.models import AuthorBlock
from opinion_requests.models import OpinionRequest
from partnerships.models import Partnership
from reviews.models import Concern, Review
from sharing.models import ShareLink
from tests.support.calls import roll_back_changes, send_request
from visits.models import Photo, Tombstone, Visit

OWNER_LOOKUPS_BY_MODEL = {
    User: "pk",
    DeviceSession: "user",
    Visit: "user",
    Photo: "visit__user",
    Tombstone: "user",
    Partnership: "user",
    ShareLink: "created_by",
    Review: "author",
    Concern: "review__author",
    AuthorBlock: "blocker",
    Follow: "follower",
    OpinionRequest: "buyer",
}


@dataclass(frozen=True)
class Outcome:
    response: HttpResponse
    mails: list
    log_text: str
    # The result of `read_owner_rows` after the request, or None after a GET.
    owner_rows: dict | None


def record_outcome(dataset, operation, viewer):
    mail.outbox.clear()
    with roll_back_changes(dataset), capture_log(RedactingFormatter()) as log:
        with TestCase.captureOnCommitCallbacks(execute=True):
            response = send_request(dataset, operation, viewer)
        owner_rows = None if operation.startswith("GET") else read_owner_rows(dataset)
    return Outcome(response, list(mail.outbox), log.getvalue(), owner_rows)


def read_owner_rows(dataset):
    """Map each model's name to the owner's rows."""
    owner_id = dataset.users["owner"].id
    return {
        model.__name__: list(model.objects.filter(**{lookup: owner_id}).order_by("pk").values())
        for model, lookup in OWNER_LOOKUPS_BY_MODEL.items()
    }


@contextmanager
def capture_log(formatter):
    """Yield a stream that receives the records of every logger, formatted by `formatter`."""
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(formatter)
    logging.root.addHandler(handler)
    try:
        yield handler.stream
    finally:
        logging.root.removeHandler(handler)
