from django.conf import settings
from django.contrib import admin
from django.urls import URLPattern, URLResolver, path

from starnest.privacy import views

urlpatterns: list[URLPattern | URLResolver] = [
    path("account", views.CurrentAccountView.as_view()),
    path("account/export", views.ExportView.as_view()),
    path("parents/<uuid:parent_id>", views.ParentDetailView.as_view()),
    path("invitations/accept", views.InvitationAcceptanceView.as_view()),
]

if settings.ADMIN_ENABLED:
    urlpatterns.append(path("admin/", admin.site.urls))
