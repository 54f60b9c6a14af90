from datetime import timedelta

MAX_ROUTINES_PER_MEMBER = 30
MAX_TASKS_PER_ROUTINE = 30
MAX_TASK_STARS = 5
MAX_STAR_ADJUSTMENT = 10_000
MAX_EXCUSED_PERIODS = 200
MAX_ROUTINES_PER_BATCH = 100
MAX_COMPLETIONS_PER_BATCH = MAX_ROUTINES_PER_MEMBER * MAX_TASKS_PER_ROUTINE

# How far back a date can still be completed, excused and listed.
HISTORY_LENGTH = timedelta(days=30)
MAX_CLOCK_SKEW = timedelta(minutes=5)
TV_UNDO_WINDOW = timedelta(minutes=10)
