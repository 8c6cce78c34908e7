from django.db.models import CharField, Expression, Func, Value
from django.db.models.functions import Collate, Lower

from machines.models import SLOT_CODE_MAX_LENGTH


class RegexpReplace(Func):
    template = "regexp_replace(%(expressions)s, 'g')"
    output_field = CharField()


def normalize_slot_code(code: str) -> str:
    """Return the form in which two codes of one machine must differ.

    Maps one character to one, as PostgreSQL's lower() does in the unique constraint. str.lower()
    alone expands "İ" and treats a final "Σ" differently.
    """
    return "".join(character.lower()[0] for character in code)


def get_natural_order(code_field: str = "code") -> list[Expression]:
    """Return order_by() arguments that ignore case and sort A2 before A10.

    Each run of digits is padded with zeros to the same length, and the result compared bytewise.
    """
    width = SLOT_CODE_MAX_LENGTH
    padded = RegexpReplace(Lower(code_field), Value("([0-9]+)"), Value("0" * width + r"\1"))
    trimmed = RegexpReplace(padded, Value(f"0*([0-9]{{{width}}})"), Value(r"\1"))
    return [Collate(trimmed, "C"), Collate(code_field, "C")]
