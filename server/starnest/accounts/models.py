from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models

from starnest.core.models import BaseModel
from starnest.households.models import Household


class AccountManager(BaseUserManager["Account"]):
    def get_by_natural_key(self, username: str | None) -> "Account":
        return self.get(email=(username or "").lower())

    def create_superuser(self, email: str, password: str | None = None) -> "Account":
        return self.create(
            email=email.lower(), password=make_password(password), is_staff=True, is_superuser=True
        )


class Account(BaseModel, AbstractBaseUser, PermissionsMixin):
    # Stored in lower case.
    email = models.EmailField(unique=True)
    email_verified_at = models.DateTimeField(null=True, blank=True)
    household = models.ForeignKey(
        Household, null=True, on_delete=models.SET_NULL, related_name="accounts"
    )
    is_owner = models.BooleanField(default=False)
    # Set when the address is verified after the household was set up, possibly by someone else.
    needs_review = models.BooleanField(default=False)
    is_staff = models.BooleanField(default=False)

    USERNAME_FIELD = "email"

    objects = AccountManager()


class AccountToken(BaseModel):
    """One signed-in phone. Its id is the device_id that Push addresses."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="tokens")
    token_hash = models.CharField(max_length=64, unique=True)
    # Until this instant the token can set a password without knowing the current one.
    password_reset_expires_at = models.DateTimeField(null=True)


class MagicLinkPurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    RESET_PASSWORD = "reset_password"


class MagicLink(BaseModel):
    """One sign-in email. It holds an address, because the account may not exist yet."""

    email = models.EmailField(db_index=True)
    purpose = models.CharField(max_length=16, choices=MagicLinkPurpose)
    token_hash = models.CharField(max_length=64, unique=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()


class Invitation(BaseModel):
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="invitations")
    invited_by = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="invitations")
    # Blank for a link that the parent shares.
    email = models.EmailField(blank=True)
    # Null until the code is issued.
    code_hash = models.CharField(max_length=64, null=True, blank=True, unique=True)
    expires_at = models.DateTimeField()

    class Meta:
        ordering = ["created_at"]
