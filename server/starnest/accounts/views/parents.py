from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.accounts import limits, serializers
from starnest.accounts.emails import build_invitation_url
from starnest.accounts.models import Invitation
from starnest.accounts.selectors import list_parents, list_pending_invitations
from starnest.accounts.services import invitations
from starnest.accounts.services.membership import grant_ownership
from starnest.accounts.tasks import deliver_invitation, report_broker_outage
from starnest.core.base_views import PublicView
from starnest.core.rate_limits import enforce_address_rate_limit, enforce_rate_limit
from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.households.base_views import ParentView


class ParentListView(ParentView):
    @extend_schema(responses=serializers.ParentSerializer(many=True))
    def get(self, request: Request) -> Response:
        parents = list_parents(household_id=self.household.id)
        return Response(serializers.ParentSerializer(parents, many=True).data)


class OwnershipView(ParentView):
    @extend_schema(request=None, responses=serializers.ParentSerializer)
    def post(self, request: Request, parent_id: UUID) -> Response:
        parent = grant_ownership(account=self.account, parent_id=parent_id)
        return Response(serializers.ParentSerializer(parent).data)


class InvitationListView(ParentView):
    @extend_schema(responses=serializers.InvitationSerializer(many=True))
    def get(self, request: Request) -> Response:
        pending_invitations = list_pending_invitations(household_id=self.household.id)
        return Response(serializers.InvitationSerializer(pending_invitations, many=True).data)

    @extend_schema(
        request=serializers.NewInvitationSerializer,
        responses={201: serializers.CreatedInvitationSerializer},
    )
    def post(self, request: Request) -> Response:
        enforce_rate_limit(limits.INVITATIONS_PER_ACCOUNT, self.account.id)
        invitation = find_created_row(self.account.invitations.all(), get_client_id(request.data))
        if invitation is None:
            data = validate_input(serializers.NewInvitationSerializer, request.data)
            enforce_address_rate_limit(limits.EMAILS_PER_ADDRESS, request)
            invitation = invitations.create_invitation(
                account=self.account, invitation_id=data.get("id"), email=data["email"]
            )
        body = serializers.InvitationSerializer(invitation).data
        return Response({**body, **self._deliver_code(invitation)}, status=201)

    def _deliver_code(self, invitation: Invitation) -> dict[str, Any]:
        """A repeated request gets a new link, but does not replace a code that was emailed."""
        if not invitation.email:
            code = invitations.issue_invitation_code(invitation=invitation)
            return {"code": code, "url": build_invitation_url(code)}
        if invitation.code_hash is None:
            with report_broker_outage():
                deliver_invitation.delay(str(invitation.id))
        return {"code": None, "url": None}


class InvitationDetailView(ParentView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, invitation_id: UUID) -> Response:
        invitation = get_object_or_404(self.household.invitations, id=invitation_id)
        invitations.withdraw_invitation(invitation=invitation)
        return Response(status=204)


class InvitationPreviewView(PublicView):
    # A POST keeps the code out of access logs.
    @extend_schema(
        request=serializers.InvitationCodeSerializer,
        responses=serializers.InvitationPreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.InvitationCodeSerializer, request.data)
        enforce_address_rate_limit(limits.INVITATION_LOOKUPS_PER_ADDRESS, request)
        invitation = invitations.get_invitation_by_code(**data)
        return Response(serializers.InvitationPreviewSerializer(invitation).data)
