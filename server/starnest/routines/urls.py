from django.urls import path

from starnest.routines.views import completions, days, routines, stars

urlpatterns = [
    path("routines", routines.RoutineListView.as_view()),
    path("routines/batch", routines.RoutineBatchView.as_view()),
    path("routines/<uuid:id>", routines.RoutineView.as_view()),
    path("completions", completions.PhoneCompletionView.as_view()),
    path("completions/batch", completions.CompletionBatchView.as_view()),
    path("completions/<uuid:id>/undo", completions.PhoneUndoView.as_view()),
    path("tv/completions", completions.TvCompletionView.as_view()),
    path("tv/completions/<uuid:id>/undo", completions.TvUndoView.as_view()),
    path("redeem", stars.RedeemView.as_view()),
    path("star-adjustments", stars.StarAdjustmentView.as_view()),
    path("members/<uuid:id>/ledger", stars.LedgerView.as_view()),
    path("members/<uuid:id>/history", days.HistoryView.as_view()),
    path("members/<uuid:id>/broken-streak/dismiss", days.BrokenStreakDismissalView.as_view()),
    path("excused-periods", days.ExcusedPeriodListView.as_view()),
    path("excused-periods/<uuid:id>", days.ExcusedPeriodView.as_view()),
]
