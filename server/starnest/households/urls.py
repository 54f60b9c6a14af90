from django.urls import path

from starnest.households import views

urlpatterns = [
    path("household", views.CurrentHouseholdView.as_view()),
    path("members", views.MemberListView.as_view()),
    path("members/order", views.MemberOrderView.as_view()),
    path("members/<uuid:id>", views.MemberDetailView.as_view()),
    path("cities", views.CitySearchView.as_view()),
    path("timezones", views.TimezoneListView.as_view()),
]
