from starnest.core.errors import ApiError


class StaleEdit(ApiError):
    code = "stale_edit"
    status_code = 409
    default_detail = "updated_at does not match the stored routine."


class DuplicateCompletion(ApiError):
    code = "duplicate_completion"
    status_code = 409
    default_detail = "The id is already stored, or the task is already completed for local_date."


class CompletionOutOfRange(ApiError):
    code = "completion_out_of_range"
    status_code = 422
    default_detail = "The time is more than 30 days ago or more than 5 minutes ahead."


class UndoWindowExpired(ApiError):
    code = "undo_window_expired"
    status_code = 422
    default_detail = "The completion can no longer be undone by this caller."


class StarsAlreadySpent(ApiError):
    code = "stars_already_spent"
    status_code = 422
    default_detail = "stars_awarded exceeds star_balance."


class InsufficientStars(ApiError):
    code = "insufficient_stars"
    status_code = 422
    default_detail = "amount exceeds star_balance."
