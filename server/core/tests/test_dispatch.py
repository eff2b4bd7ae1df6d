from unittest.mock import Mock

import pytest
from django.db import transaction

from core.dispatch import dispatch_after_commit

pytestmark = pytest.mark.django_db


def test_message_of_a_rolled_back_transaction_is_not_sent(run_commit_callbacks):
    send_message = Mock()

    with run_commit_callbacks(), transaction.atomic():
        dispatch_after_commit(send_message)
        transaction.set_rollback(True)

    send_message.assert_not_called()


def test_failure_is_logged_and_not_raised(run_commit_callbacks, caplog):
    with run_commit_callbacks():
        dispatch_after_commit(Mock(side_effect=ConnectionError))

    assert caplog.messages == ["Failed to dispatch a message."]
