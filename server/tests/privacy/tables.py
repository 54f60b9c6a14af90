from django.apps import apps

from starnest.accounts.models import Account
from starnest.calendars.models import PendingRevocation
from starnest.core.models import AttemptCounter, CiphertextField
from starnest.privacy.models import PendingFileDeletion

# Tables whose rows never belong to a household or one of its parents.
UNOWNED_MODELS = {
    AttemptCounter,
    PendingFileDeletion,
    PendingRevocation,
    Account.groups.through,
    Account.user_permissions.through,
}


def list_models():
    models = apps.get_models(include_auto_created=True)
    return [model for model in models if model._meta.app_config.name.startswith("starnest.")]


def read_all_rows():
    return {model: list(model._base_manager.order_by("pk").values()) for model in list_models()}


def is_secret(field):
    return isinstance(field, CiphertextField) or field.name.endswith(("_hash", "password"))


def list_stored_secrets():
    return [
        row[field.name]
        for model, rows in read_all_rows().items()
        for field in filter(is_secret, model._meta.fields)
        for row in rows
        if row[field.name]
    ]
