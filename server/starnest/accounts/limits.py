from datetime import timedelta

from starnest.core.rate_limits import RateLimit

MAX_PARENTS = 6

MAGIC_LINK_LIFETIME = timedelta(minutes=15)
PASSWORD_RESET_LIFETIME = timedelta(minutes=15)
INVITATION_LIFETIME = timedelta(days=7)

SIGN_IN_CODE_LENGTH = 6
# An invitation code alone identifies its invitation, so it needs more entropy: 49 bits.
INVITATION_CODE_LENGTH = 10

SIGN_UPS_PER_ADDRESS = RateLimit("sign_up.address", 20, timedelta(hours=1))
SIGN_INS_PER_ADDRESS = RateLimit("sign_in.address", 30, timedelta(minutes=10))
EMAILS_PER_ADDRESS = RateLimit("email.address", 20, timedelta(hours=1))
INVITATION_LOOKUPS_PER_ADDRESS = RateLimit("invitation_lookup.address", 20, timedelta(minutes=10))

MAGIC_LINKS_PER_EMAIL = RateLimit("magic_link.email", 5, MAGIC_LINK_LIFETIME)
INVITATIONS_PER_ACCOUNT = RateLimit("invitation.account", 10, timedelta(hours=1))

SIGN_IN_LOCKOUT = RateLimit("sign_in.email", 10, timedelta(minutes=10))
SIGN_IN_CODE_LOCKOUT = RateLimit("sign_in_code.email", 5, timedelta(minutes=10))
CURRENT_PASSWORD_LOCKOUT = RateLimit("current_password.account", 5, timedelta(minutes=10))
