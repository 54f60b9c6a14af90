from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.accounts.serializers import AccountSerializer
from starnest.core.base_views import AccountView


class CurrentAccountView(AccountView):
    @extend_schema(responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(self.account).data)
