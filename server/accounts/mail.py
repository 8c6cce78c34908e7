import logging
import textwrap
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from rest_framework import status
from rest_framework.exceptions import APIException, ValidationError

logger = logging.getLogger(__name__)


class MailUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_detail = "The SMTP server did not accept the message."
    default_code = "mail_unavailable"


def format_link_code(token: str) -> str:
    """Return token in groups of 4 characters, as the app's code field shows it."""
    return "-".join(textwrap.wrap(token, 4))


def send_sign_in_mail(*, email: str, token: str, lifetime: timedelta) -> None:
    """Send the mail within the request: the caller sees a failure, and no broker stores token."""
    context = {
        "url": f"{settings.PUBLIC_URL}/auth/open?token={token}",
        "code": format_link_code(token),
        "lifetime_minutes": lifetime // timedelta(minutes=1),
    }
    try:
        send_mail(
            subject="Your Fillrun sign-in link",
            message=render_to_string("accounts/sign_in_mail.txt", context),
            html_message=render_to_string("accounts/sign_in_mail.html", context),
            from_email=None,
            recipient_list=[email],
        )
    # Django raises ValueError for an address that has no ASCII encoding.
    except (SMTPRecipientsRefused, ValueError):
        raise ValidationError(
            {"email": "email was refused as a recipient."}, code="undeliverable"
        ) from None
    except OSError as error:
        logger.error("Sending a sign-in mail failed: %r", error)
        raise MailUnavailableError from error
