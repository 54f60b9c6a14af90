from django.urls import path

from starnest.photos import views

urlpatterns = [
    path("photos", views.PhotoListView.as_view()),
    path("photos/batch-delete", views.PhotoBatchDeleteView.as_view()),
    path("photos/<uuid:photo_id>", views.PhotoDetailView.as_view()),
    path("photos/<uuid:photo_id>/file", views.PhotoFileView.as_view()),
    path("photos/<uuid:photo_id>/thumbnail", views.PhotoThumbnailView.as_view()),
]
