import logging
import re

# Also matches a link that a mail client has percent-encoded.
TOKEN_PARAMETER_PATTERN = re.compile(r"((?:[?&]|%3F|%26)token(?:=|%3D))[^\s&\"]+", re.IGNORECASE)


class RedactingFormatter(logging.Formatter):
    """Removes the token of a sign-in link from messages and tracebacks."""

    def format(self, record: logging.LogRecord) -> str:
        return TOKEN_PARAMETER_PATTERN.sub(r"\1[redacted]", super().format(record))
