from typing import Any

from django.apps import apps
from django.core.management.base import BaseCommand
from django.db.models import Model

from starnest.core.crypto import build_cipher
from starnest.core.models import CiphertextField


def rotate_column(model: type[Model], field_name: str) -> int:
    cipher = build_cipher()
    rows = model._base_manager.all()
    row_count = 0
    for pk, ciphertext in rows.values_list("pk", field_name).iterator():
        if ciphertext:
            # Matching the old ciphertext keeps a value that a request has replaced meanwhile.
            unchanged_row = rows.filter(pk=pk, **{field_name: ciphertext})
            row_count += unchanged_row.update(**{field_name: cipher.rotate(ciphertext).decode()})
    return row_count


class Command(BaseCommand):
    help = "Re-encrypts every stored secret with the first of ENCRYPTION_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        for model in apps.get_models():
            for field in model._meta.fields:
                if isinstance(field, CiphertextField):
                    row_count = rotate_column(model, field.name)
                    self.stdout.write(f"{model._meta.label}.{field.name}: {row_count} re-encrypted")
