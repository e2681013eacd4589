import csv
import io
from uuid import uuid4

import pytest

from tests.support.accounts import sign_in
from tests.support.uploads import MEMBER_HEADER, MEMBER_LIST, post_upload, read_rows
from wayfill.uploads.schemas import MAX_UPLOAD_BYTES
from wayfill.uploads.tasks import process_queue


@pytest.fixture
def run_upload(admin_client, engine, clock):
    def upload_and_get_job(**arguments):
        response = post_upload(admin_client, **arguments)
        assert (response.status_code, response.json()["status"]) == (202, "QUEUED")
        process_queue(engine, clock)
        return admin_client.get(f"/admin/jobs/{response.json()['id']}").json()

    return upload_and_get_job


def test_every_admin_endpoint_refuses_guests_and_members(mail_client, mailbox, uploader):
    uploader.apply_valid("members", MEMBER_LIST)
    member_headers = sign_in(mail_client, mailbox, "a@example.com")
    endpoints = [
        (method, path.format(kind="members", job_id=uuid4()))
        for path, operations in mail_client.app.openapi()["paths"].items()
        for method in operations
        if path.startswith("/admin")
    ]
    assert len(endpoints) == 5
    for method, path in endpoints:
        assert mail_client.request(method, path).status_code == 401
        assert mail_client.request(method, path, headers=member_headers).status_code == 403


def test_a_guest_is_refused_before_the_body_is_read(mail_client):
    response = post_upload(mail_client, content=b"x" * (MAX_UPLOAD_BYTES + 1))
    assert response.status_code == 401


def test_an_uploaded_membership_gives_a_card(run_upload, admin_client, mailbox):
    job = run_upload()
    assert (job["status"], job["result"]["importedCounts"]) == ("SUCCEEDED", {"members": 1})
    headers = sign_in(admin_client, mailbox, "a@example.com")
    assert admin_client.get("/member-card", headers=headers).json()["memberNumber"] == "007"


def test_a_dry_run_reports_and_changes_nothing(run_upload, engine):
    assert run_upload(dryRun=True)["result"]["importedCounts"] == {"members": 1}
    assert read_rows(engine, "members") == []


def test_a_failed_job_lists_its_errors_by_row_and_column(run_upload, engine):
    job = run_upload(content=MEMBER_LIST + "b@example.com,8,B,2027-02-30\n")
    assert job["status"] == "FAILED"
    assert job["result"]["errors"] == [
        {
            "row": 3,
            "column": "valid_until",
            "value": "2027-02-30",
            "message": "valid_until is not a day of the calendar",
        }
    ]
    assert read_rows(engine, "members") == []


def test_a_nul_character_in_a_cell_does_not_break_the_job(run_upload):
    job = run_upload(content=MEMBER_HEADER + "a@example.com,7,A,some\0day\n")
    assert job["result"]["errors"][0]["value"] == "some day"


def test_jobs_are_listed_newest_first(admin_client):
    job_ids = [post_upload(admin_client).json()["id"] for _ in range(2)]
    listed_jobs = admin_client.get("/admin/jobs").json()["items"]
    assert [job["id"] for job in listed_jobs] == job_ids[::-1]


@pytest.mark.parametrize(
    "arguments",
    [
        {"params": {"dryrun": "true"}, "files": {"file": ("a.csv", MEMBER_LIST)}},
        {"params": {"dry_run": "true"}, "files": {"file": ("a.csv", MEMBER_LIST)}},
        {"data": {"dryRun": "true"}, "files": {"file": ("a.csv", MEMBER_LIST)}},
        {"content": MEMBER_LIST},
    ],
    ids=["misspelt option", "snake-case option", "option in the form", "no form"],
)
def test_a_malformed_request_queues_nothing(admin_client, arguments):
    assert admin_client.post("/admin/uploads/members", **arguments).status_code == 422
    assert admin_client.get("/admin/jobs").json()["items"] == []


def test_an_oversized_upload_is_refused_by_its_declared_length(admin_client):
    response = admin_client.post(
        "/admin/uploads/members",
        files={"file": ("a.csv", MEMBER_LIST)},
        headers={"Content-Length": str(MAX_UPLOAD_BYTES + 1)},
    )
    assert (response.status_code, response.json()["code"]) == (413, "BODY_TOO_LARGE")


def test_an_upload_may_exceed_the_limit_of_other_requests(admin_client):
    assert post_upload(admin_client, content=b"x" * 2 * 1024**2).status_code == 202


def test_a_downloaded_template_can_be_uploaded(admin_client, run_upload):
    template = admin_client.get("/admin/templates/club-sites").content
    assert run_upload(kind="club-sites", content=template)["status"] == "SUCCEEDED"


@pytest.mark.parametrize("delimiter", [",", ";"])
def test_exported_feedback_cannot_become_a_formula(admin_client, clock, delimiter):
    formulas = ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1"]
    plain_text = 'Grüße, "all";=1+1\n=2'
    for text in [*formulas, plain_text]:
        admin_client.post("/feedback", json={"text": text}).raise_for_status()
        clock.advance(seconds=1)

    content = admin_client.get("/admin/feedback").content.decode("utf-8-sig")

    _header, *rows = csv.reader(io.StringIO(content), delimiter=delimiter)
    expected_texts = [*(f"'{formula}" for formula in formulas), plain_text]
    for row, expected_text in zip(rows, expected_texts, strict=True):
        assert row[0].startswith(expected_text)
