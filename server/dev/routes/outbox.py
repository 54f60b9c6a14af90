from django.core import mail
from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.base_views import PublicView


class OutboxView(PublicView):
    def get(self, request: Request) -> Response:
        # The in-memory backend creates `mail.outbox` on its first use.
        messages = getattr(mail, "outbox", [])
        return Response(
            [
                {
                    "to": message.to[0],
                    "subject": message.subject,
                    "body": message.body,
                    "html": message.alternatives[0].content,
                }
                for message in messages
            ]
        )


urlpatterns = [path("outbox", OutboxView.as_view())]
