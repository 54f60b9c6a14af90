from django.urls import path

from starnest.accounts.views import parents, sessions
from starnest.accounts.views.pages import render_landing_page

# The routes that delete data (/account, removing a parent, accepting an invitation) are in privacy.
urlpatterns = [
    path("auth/signup", sessions.SignUpView.as_view()),
    path("auth/login", sessions.SignInView.as_view()),
    path("auth/logout", sessions.SignOutView.as_view()),
    path("auth/magic", sessions.MagicLinkView.as_view()),
    path("auth/magic/token", sessions.MagicLinkTokenView.as_view()),
    path("auth/magic/code", sessions.MagicLinkCodeView.as_view()),
    path("account/password", sessions.PasswordView.as_view()),
    path("account/review", sessions.AccountReviewView.as_view()),
    path("parents", parents.ParentListView.as_view()),
    path("parents/<uuid:parent_id>/ownership", parents.OwnershipView.as_view()),
    path("invitations", parents.InvitationListView.as_view()),
    path("invitations/preview", parents.InvitationPreviewView.as_view()),
    path("invitations/<uuid:invitation_id>", parents.InvitationDetailView.as_view()),
    path(
        "links/sign-in",
        render_landing_page,
        {"template_name": "magic_link.html", "app_path": "magic-link", "parameter": "token"},
        name="magic_link_page",
    ),
    path(
        "links/join",
        render_landing_page,
        {"template_name": "invitation.html", "app_path": "join", "parameter": "code"},
        name="invitation_page",
    ),
]
