import logging

import pytest

from core.log_formatter import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Not Found: /share/aB3_x-9/photos/1", "Not Found: /share/<token>/photos/1"),
        ("Not Found: /shares/aB3_x-9", "Not Found: /shares/<token>"),
        ("Refused {'alex@example.com': 550}", "Refused {'<email>': 550}"),
    ],
)
def test_tokens_and_email_addresses_are_redacted(message, expected):
    record = logging.makeLogRecord({"msg": message})

    assert RedactingFormatter().format(record) == expected


def test_exception_is_logged_without_its_message():
    error = ValueError("Failing row contains (offer 1.2m at most)")
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (ValueError, error, None)})

    assert RedactingFormatter().format(record) == "Failed\n<class 'ValueError'>"
