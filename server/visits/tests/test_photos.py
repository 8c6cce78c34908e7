import uuid
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from core.tests.factories import MachineFactory, MemberFactory, create_client
from core.tests.responses import get_errors
from visits.tests.uploads import encode_image, post_photo, upload_visit


@pytest.fixture
def visit_id(driver_client, machine):
    return upload_visit(driver_client, machine)["id"]


def test_repeated_photo_is_stored_once(driver_client, visit_id, settings):
    photo_id = uuid.uuid4()

    responses = [post_photo(driver_client, visit_id, photo_id=photo_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert driver_client.get(f"/visits/{visit_id}").json()["photos"] == [responses[0].json()]
    assert len(list(settings.MEDIA_ROOT.rglob("*.jpg"))) == 1


def test_photo_is_stored_upright_at_1600_pixels_without_metadata(driver_client, visit_id):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"})
    content = encode_image((3200, 1600), exif=exif, comment="Private")
    url = post_photo(driver_client, visit_id, content).json()["url"]

    response = driver_client.get(url, headers={"Accept": "image/*"})

    image = Image.open(BytesIO(response.content))
    assert (response["Content-Type"], image.size) == ("image/jpeg", (800, 1600))
    assert not {"exif", "comment"} & image.info.keys()


@pytest.mark.parametrize(
    "content",
    [b"text", encode_image(image_format="PNG"), encode_image((400, 400))[:1000]],
    ids=["text", "PNG", "truncated JPEG"],
)
def test_file_that_is_not_a_jpeg_is_refused(driver_client, visit_id, content):
    assert get_errors(post_photo(driver_client, visit_id, content)) == [("file", "invalid_image")]


def test_image_above_the_pixel_limit_is_refused(driver_client, visit_id):
    response = post_photo(driver_client, visit_id, encode_image((5001, 5000)))

    assert get_errors(response) == [("file", "too_many_pixels")]


def test_sixth_photo_is_refused(driver_client, visit_id):
    responses = [post_photo(driver_client, visit_id) for _ in range(6)]

    assert get_errors(responses[5]) == [(None, "too_many_photos")]
    assert len(driver_client.get(f"/visits/{visit_id}").json()["photos"]) == 5


def test_photo_id_of_another_visit_is_a_conflict(driver_client, machine, visit_id):
    photo_id = post_photo(driver_client, upload_visit(driver_client, machine)["id"]).json()["id"]

    response = post_photo(driver_client, visit_id, photo_id=photo_id)

    assert get_errors(response) == [(None, "photo_conflict")]


def test_driver_cannot_add_a_photo_to_another_members_visit(driver_client, manager_client, machine):
    assert post_photo(driver_client, upload_visit(manager_client, machine)["id"]).status_code == 403


def test_photo_is_served_only_to_members_who_may_see_the_visit(
    client, driver_client, manager_client, organization, visit_id
):
    url = post_photo(driver_client, visit_id).json()["url"]
    other_driver_client = create_client(MemberFactory(organization=organization).user)

    clients = [manager_client, other_driver_client, client]
    assert [caller.get(url).status_code for caller in clients] == [200, 404, 401]


def test_machine_photos_are_listed_by_newest_visit(manager_client, organization, machine):
    visits = [
        upload_visit(manager_client, machine, completed_at="2024-03-08T10:00Z"),
        upload_visit(manager_client, machine, completed_at="2024-03-06T10:00Z"),
        upload_visit(manager_client, MachineFactory(organization=organization)),
    ]
    photos = [post_photo(manager_client, visit["id"]).json() for visit in visits]

    response = manager_client.get(f"/photos?machineId={machine.id}")

    assert response.json() == {"results": photos[:2], "next": None}
