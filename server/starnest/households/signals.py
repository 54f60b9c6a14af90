from django.dispatch import Signal

# Sent inside the transaction, once the rows are locked.
# Arguments: households (list[Household]), now (datetime).
household_locked = Signal()

# Sent after commit. Arguments: versions (dict of household id to its new version).
household_changed = Signal()
