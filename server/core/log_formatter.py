import logging
import re
import traceback
from typing import Any

REDACTIONS = (
    (re.compile(r"(/shares?/)[\w-]+"), r"\1<token>"),
    (re.compile(r"[^\s@'\"<]{1,64}@[\w.-]+"), "<email>"),
)


class RedactingFormatter(logging.Formatter):
    """Keeps share tokens, e-mail addresses and users' text out of the log."""

    def format(self, record: logging.LogRecord) -> str:
        # Another formatter may have cached the exception with its message.
        record.exc_text = None
        text = super().format(record)
        for pattern, replacement in REDACTIONS:
            text = pattern.sub(replacement, text)
        return text

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        """Omit the exception's message: a database error, for one, quotes the failing row."""
        exception_type, _, exception_traceback = exc_info
        frames = "".join(traceback.format_tb(exception_traceback))
        return f"{frames}{exception_type!r}"
