from typing import cast

from django.contrib.auth import authenticate
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.accounts.errors import InvalidCredentials
from starnest.accounts.models import Account, AccountToken
from starnest.accounts.serializers import (
    AccountSerializer,
    CredentialsSerializer,
    SessionSerializer,
)
from starnest.accounts.services import create_account, create_token
from starnest.core.base_views import AccountView, PublicView
from starnest.core.validation import validate_input


def start_session(account: Account, status: int) -> Response:
    session = {"token": create_token(account=account), "account": account}
    return Response(SessionSerializer(session).data, status=status)


class SignUpView(PublicView):
    @extend_schema(request=CredentialsSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        return start_session(
            create_account(**validate_input(CredentialsSerializer, request.data)), 201
        )


class SignInView(PublicView):
    @extend_schema(request=CredentialsSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(CredentialsSerializer, request.data)
        account = authenticate(email=data["email"].lower(), password=data["password"])
        if account is None:
            raise InvalidCredentials
        return start_session(account, 200)


class SignOutView(AccountView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        cast(AccountToken, request.auth).delete()
        return Response(status=204)


class CurrentAccountView(AccountView):
    @extend_schema(responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(self.account).data)
