import re

from aiosmtpd.handlers import Message

from dev.production.processes import wait_until


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.bodies_by_recipient = {}

    def handle_message(self, message):
        self.bodies_by_recipient[message["To"]] = message.get_payload(decode=True).decode()

    def wait_for_code(self, recipient):
        body = wait_until(lambda: self.bodies_by_recipient.get(recipient))
        return re.search(r"\b\d{6}\b", body).group()
