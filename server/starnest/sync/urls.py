from django.urls import path

from starnest.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
