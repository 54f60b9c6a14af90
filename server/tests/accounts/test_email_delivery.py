import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from celery import current_app
from celery.exceptions import OperationalError

from starnest.accounts.tasks import deliver_magic_link

EMAIL = "sam@example.com"


class SmtpHandler:
    def __init__(self):
        self.messages = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server(settings):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        settings.EMAIL_HOST, settings.EMAIL_PORT = probe.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    controller = Controller(SmtpHandler(), hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)
    controller.start()
    yield controller.handler
    controller.stop()


def test_smtp_server_receives_a_text_and_an_html_part(anonymous_client, smtp_server):
    anonymous_client.post("/auth/magic", {"email": EMAIL})

    [message] = smtp_server.messages

    assert (message["To"], message["Subject"]) == (EMAIL, "Sign in to Starnest")
    assert [part.get_content_type() for part in message.iter_parts()] == ["text/plain", "text/html"]


def test_mail_outage_is_retried(db, smtp_server, monkeypatch):
    # With propagation on, an eager task raises Retry instead of running again.
    monkeypatch.setitem(current_app.conf, "CELERY_TASK_EAGER_PROPAGATES", False)
    smtp_server.remaining_failure_count = 2

    deliver_magic_link.delay(EMAIL, "sign_in")

    assert len(smtp_server.messages) == 1


def test_request_only_queues_the_email(anonymous_client, monkeypatch, mailoutbox):
    queued_arguments = []
    monkeypatch.setattr(deliver_magic_link, "delay", lambda *args: queued_arguments.append(args))

    anonymous_client.post("/auth/magic", {"email": EMAIL})

    assert queued_arguments == [(EMAIL, "sign_in")]
    assert mailoutbox == []


def test_broker_outage_is_reported(anonymous_client, monkeypatch):
    def refuse_task(*args):
        raise OperationalError

    monkeypatch.setattr(deliver_magic_link, "delay", refuse_task)

    response = anonymous_client.post("/auth/magic", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_dev_outbox_lists_sent_emails(anonymous_client):
    anonymous_client.post("/auth/magic", {"email": EMAIL, "purpose": "reset_password"})

    [email] = anonymous_client.get("/dev/outbox").json()

    assert (email["to"], email["subject"]) == (EMAIL, "Reset your Starnest password")
