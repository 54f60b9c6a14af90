import re

from django.core import mail


def get_emailed_url():
    return re.search(r"^http\S+", mail.outbox[-1].body, re.MULTILINE)[0]


def get_emailed_link_token():
    return get_emailed_url().partition("#")[2]


def get_emailed_code():
    return re.search(r"code[^:\n]*: (\S+)", mail.outbox[-1].body)[1]


def sign_in_by_link(client, email, **fields):
    client.post("/auth/magic", {"email": email, **fields})
    return client.post("/auth/magic/token", {"link_token": get_emailed_link_token()}).json()
