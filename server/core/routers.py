from rest_framework.routers import SimpleRouter


class ApiRouter(SimpleRouter):
    """Routes without a trailing slash, whose ids are parsed by path converters."""

    def __init__(self) -> None:
        super().__init__(trailing_slash=False, use_regex_path=False)
