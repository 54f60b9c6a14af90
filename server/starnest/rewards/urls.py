from django.urls import path

from starnest.rewards.views import GoalView, RewardListView, RewardView

urlpatterns = [
    path("rewards", RewardListView.as_view()),
    path("rewards/<uuid:id>", RewardView.as_view()),
    path("members/<uuid:id>/goal", GoalView.as_view()),
]
