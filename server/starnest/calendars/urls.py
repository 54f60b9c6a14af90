from django.urls import path

from starnest.calendars.views import events, google, links

urlpatterns = [
    path("events", events.EventListView.as_view()),
    path("events/later", events.LaterEventListView.as_view()),
    path("events/<uuid:id>", events.EventView.as_view()),
    path("events/<uuid:id>/occurrences/<str:occurrence_date>", events.OccurrenceView.as_view()),
    path("calendars", links.CalendarListView.as_view()),
    path("calendars/sync", links.CalendarSyncView.as_view()),
    path("calendars/feeds", links.FeedListView.as_view()),
    path("calendars/<uuid:id>", links.CalendarView.as_view()),
    path("calendars/google", google.GoogleStatusView.as_view()),
    path("calendars/google/connect", google.GoogleConnectView.as_view()),
    path("calendars/google/callback", google.receive_google_callback, name="google-callback"),
    path("calendars/google/complete", google.GoogleCompleteView.as_view()),
    path("calendars/google/accounts/<uuid:id>", google.GoogleAccountView.as_view()),
]
