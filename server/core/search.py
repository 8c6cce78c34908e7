from django.db.models import Q


def build_search_filter(search: str, *field_names: str) -> Q:
    """Match the rows where each word of search occurs in one of field_names, ignoring case."""
    search_filter = Q()
    for word in search.split():
        word_filter = Q()
        for field_name in field_names:
            word_filter |= Q(**{f"{field_name}__icontains": word})
        search_filter &= word_filter
    return search_filter
