import pytest
from django.core.files.uploadedfile import SimpleUploadedFile


class ImportClient:
    """Drives an import through the API. Tasks run eagerly, so each response is final."""

    def __init__(self, api_client):
        self.api_client = api_client

    def upload_file(self, kind, content):
        file = SimpleUploadedFile("upload", content.encode() if type(content) is str else content)
        body = {"kind": kind, "file": file}
        return self.api_client.post("/imports/upload", body, format="multipart").json()

    def get_job(self, job):
        return self.api_client.get(f"/imports/{job['id']}").json()

    def set_options(self, job, **options):
        return self.api_client.post(f"/imports/{job['id']}/preview", options).json()

    def apply_job(self, job, **body):
        return self.api_client.post(f"/imports/{job['id']}/apply", body).json()

    def import_file(self, kind, content):
        job = self.apply_job(self.upload_file(kind, content))
        assert job.get("status") == "applied", job
        return job["report"]

    def list_refusals(self, kind, content):
        """Return the row number, the code and the field of each refused row."""
        rows = self.upload_file(kind, content)["report"]["rows"]
        return [
            (row["number"], row["cause"]["code"], row["cause"]["field"])
            for row in rows
            if row["cause"]
        ]


@pytest.fixture
def importer(manager_client):
    return ImportClient(manager_client)
