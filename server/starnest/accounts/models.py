from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models

from starnest.core.models import BaseModel
from starnest.households.models import Household


class Account(BaseModel, AbstractBaseUser, PermissionsMixin):
    email = models.EmailField(unique=True)
    household = models.ForeignKey(
        Household, null=True, on_delete=models.SET_NULL, related_name="accounts"
    )
    is_owner = models.BooleanField(default=False)
    is_staff = models.BooleanField(default=False)

    USERNAME_FIELD = "email"

    objects = BaseUserManager["Account"]()


class AccountToken(BaseModel):
    """One signed-in phone. Its id is the device_id that Push addresses."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="tokens")
    token_hash = models.CharField(max_length=64, unique=True)
