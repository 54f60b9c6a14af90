from uuid import UUID

from starnest.households.models import Household

VERSIONS = Household.objects.values_list("version", flat=True)


def read_version(household_id: UUID) -> int | None:
    return next(iter(VERSIONS.filter(id=household_id)), None)
