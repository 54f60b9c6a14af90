from datetime import timedelta
from uuid import UUID

from celery import shared_task

from starnest.core.clock import get_current_time
from starnest.subscriptions import services
from starnest.subscriptions.models import Purchase

# Keeps a purchase from being queued again while its task waits. A lost task is retried after it.
CLAIM_DURATION = timedelta(minutes=9)


@shared_task
def refresh_due_subscriptions() -> None:
    now = get_current_time()
    due_purchases = Purchase.objects.filter(next_check_at__lte=now).order_by("access_ends_at")
    purchase_ids = list(due_purchases.values_list("id", flat=True))
    Purchase.objects.filter(id__in=purchase_ids).update(next_check_at=now + CLAIM_DURATION)
    for purchase_id in purchase_ids:
        refresh_purchase.delay(str(purchase_id))


@shared_task
def refresh_purchase(purchase_id: str) -> None:
    services.refresh_purchase(purchase_id=UUID(purchase_id))
