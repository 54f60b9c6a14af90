from django.db import transaction
from django.utils.module_loading import import_string


def queue_task_on_commit(task_name: str, *args: object) -> None:
    """Queue the Celery task with the dotted path `task_name` once the transaction commits.

    A broker outage is logged and does not fail the write, so a periodic task has to cover the
    same work.
    """

    def queue_task() -> None:
        import_string(task_name).delay(*args)

    transaction.on_commit(queue_task, robust=True)
