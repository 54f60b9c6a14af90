from django.urls import path

from starnest.accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/login", views.SignInView.as_view()),
    path("auth/logout", views.SignOutView.as_view()),
    path("account", views.CurrentAccountView.as_view()),
]
