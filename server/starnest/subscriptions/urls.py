from django.urls import path

from starnest.subscriptions.views import PurchaseView, SubscriptionView

urlpatterns = [
    path("subscription", SubscriptionView.as_view()),
    path("subscription/purchases", PurchaseView.as_view()),
]
