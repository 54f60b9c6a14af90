from datetime import timedelta
from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.accounts.limits import INVITATION_LOOKUPS_PER_ADDRESS
from starnest.accounts.serializers import AccountSerializer
from starnest.accounts.views.sessions import get_request_token
from starnest.core.base_views import AccountView
from starnest.core.rate_limits import RateLimit, enforce_address_rate_limit, enforce_rate_limit
from starnest.core.validation import validate_input
from starnest.households.base_views import ParentView
from starnest.privacy import services
from starnest.privacy.export import stream_export
from starnest.privacy.serializers import InvitationAcceptanceSerializer

EXPORTS_PER_ACCOUNT = RateLimit("export.account", 10, timedelta(hours=1))


class CurrentAccountView(AccountView):
    @extend_schema(responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(self.account).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        services.delete_account(account=self.account)
        return Response(status=204)


class ExportView(AccountView):
    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> StreamingHttpResponse:
        enforce_rate_limit(EXPORTS_PER_ACCOUNT, self.account.id)
        return StreamingHttpResponse(
            stream_export(account=self.account),
            content_type="application/zip",
            headers={"Content-Disposition": 'attachment; filename="starnest-data.zip"'},
        )


class ParentDetailView(ParentView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, parent_id: UUID) -> Response:
        services.remove_parent(account=self.account, parent_id=parent_id)
        return Response(status=204)


class InvitationAcceptanceView(AccountView):
    @extend_schema(request=InvitationAcceptanceSerializer, responses=AccountSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(InvitationAcceptanceSerializer, request.data)
        enforce_address_rate_limit(INVITATION_LOOKUPS_PER_ADDRESS, request)
        account = services.accept_invitation(token=get_request_token(request), **data)
        return Response(AccountSerializer(account).data)
