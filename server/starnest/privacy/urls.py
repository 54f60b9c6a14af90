from django.urls import path

from starnest.privacy import views

urlpatterns = [path("account", views.CurrentAccountView.as_view())]
