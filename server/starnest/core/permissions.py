from typing import TYPE_CHECKING

from django.contrib.auth.base_user import AbstractBaseUser
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


class IsParent(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.user, AbstractBaseUser)


class IsTv(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return request.auth is not None and not isinstance(request.user, AbstractBaseUser)
