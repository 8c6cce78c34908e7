import re

from django.core import mail
from rest_framework.test import APIClient


def request_link(email, **request_options):
    return APIClient().post("/auth/link", {"email": email}, **request_options)


def request_link_token(email):
    assert request_link(email).status_code == 204
    return re.search(r"/auth/open\?token=(\w+)", mail.outbox[-1].body)[1]


def verify_token(token, **fields):
    return APIClient().post("/auth/verify", {"token": token, **fields})
