import hashlib
import re
import secrets

# Omits 0, 1, I and O, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(code: str) -> str:
    """Return code in upper case, without whitespace and hyphens."""
    return re.sub(r"[\s-]", "", code).upper()


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
