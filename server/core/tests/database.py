from io import StringIO

from django.core.management import call_command


def dump_database():
    """Return every row of the project's own models as JSON text."""
    output = StringIO()
    call_command("dumpdata", exclude=["auth", "contenttypes"], stdout=output)
    return output.getvalue().strip()
