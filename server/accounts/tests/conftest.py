import pytest

from core.tests.factories import UserFactory, create_client


@pytest.fixture
def new_user_client(db):
    """The client of a signed-in user who has no organization."""
    return create_client(UserFactory())
