from django.db import models


class PendingFileDeletion(models.Model):
    """A deleted household whose files are still stored.

    A missing household row is no reason to delete files: a worker that is started on an empty or
    different database would erase every family's photos.
    """

    household_id = models.UUIDField(primary_key=True)
