from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.accounts import limits, serializers
from starnest.accounts.models import AccountToken
from starnest.accounts.services import magic_links, passwords
from starnest.accounts.services.tokens import create_token
from starnest.accounts.tasks import deliver_magic_link, report_broker_outage
from starnest.core.base_views import AccountView, PublicView
from starnest.core.rate_limits import enforce_address_rate_limit, enforce_rate_limit
from starnest.core.validation import validate_input


def get_request_token(request: Request) -> AccountToken:
    return cast(AccountToken, request.auth)


class SignUpView(PublicView):
    @extend_schema(
        request=serializers.SignUpSerializer, responses={201: serializers.SessionSerializer}
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.SignUpSerializer, request.data)
        enforce_address_rate_limit(limits.SIGN_UPS_PER_ADDRESS, request)
        account = passwords.create_account(**data)
        session = {"token": create_token(account=account), "account": account}
        return Response(serializers.SessionSerializer(session).data, status=201)


class SignInView(PublicView):
    @extend_schema(request=serializers.SignInSerializer, responses=serializers.SessionSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.SignInSerializer, request.data)
        enforce_address_rate_limit(limits.SIGN_INS_PER_ADDRESS, request)
        account, token = passwords.sign_in_with_password(**data)
        return Response(serializers.SessionSerializer({"token": token, "account": account}).data)


class SignOutView(AccountView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        get_request_token(request).delete()
        return Response(status=204)


class MagicLinkView(PublicView):
    @extend_schema(request=serializers.MagicLinkSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.MagicLinkSerializer, request.data)
        enforce_address_rate_limit(limits.EMAILS_PER_ADDRESS, request)
        enforce_rate_limit(limits.MAGIC_LINKS_PER_EMAIL, data["email"])
        with report_broker_outage():
            deliver_magic_link.delay(data["email"], str(data["purpose"]))
        return Response(status=202)


class MagicLinkTokenView(PublicView):
    @extend_schema(
        request=serializers.MagicLinkTokenSerializer,
        responses=serializers.MagicLinkSessionSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.MagicLinkTokenSerializer, request.data)
        enforce_address_rate_limit(limits.SIGN_INS_PER_ADDRESS, request)
        session = magic_links.sign_in_with_link(**data)
        return Response(serializers.MagicLinkSessionSerializer(session).data)


class MagicLinkCodeView(PublicView):
    @extend_schema(
        request=serializers.MagicLinkCodeSerializer,
        responses=serializers.MagicLinkSessionSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.MagicLinkCodeSerializer, request.data)
        enforce_address_rate_limit(limits.SIGN_INS_PER_ADDRESS, request)
        session = magic_links.sign_in_with_code(**data)
        return Response(serializers.MagicLinkSessionSerializer(session).data)


class PasswordView(AccountView):
    @extend_schema(request=serializers.PasswordChangeSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        data = validate_input(serializers.PasswordChangeSerializer, request.data)
        passwords.change_password(token=get_request_token(request), **data)
        return Response(status=204)


class AccountReviewView(AccountView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        magic_links.complete_review(account=self.account)
        return Response(status=204)
