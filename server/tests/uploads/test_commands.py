"""The `wayfill club` commands."""

import csv
import io

import pytest
from typer.testing import CliRunner

from tests.support.uploads import MEMBER_LIST, read_rows
from wayfill.cli import cli


@pytest.fixture
def run_command(database_url):
    environment = {"DATABASE_URL": database_url}
    return lambda *arguments: CliRunner().invoke(cli, ["club", *arguments], env=environment)


@pytest.fixture
def upload_members(run_command, tmp_path):
    def upload_content(content, *options):
        path = tmp_path / "members.csv"
        path.write_text(content, encoding="utf-8")
        return run_command("upload", "members", str(path), *options)

    return upload_content


@pytest.mark.parametrize(("options", "expected_count"), [([], 1), (["--dry-run"], 0)])
def test_an_upload_prints_its_counts(upload_members, engine, options, expected_count):
    assert "1 members imported" in upload_members(MEMBER_LIST, *options).output
    assert len(read_rows(engine, "members")) == expected_count


def test_an_upload_fails_with_the_errors(upload_members):
    result = upload_members(MEMBER_LIST + "nobody,8,B,2027-12-31\n")
    assert result.exit_code == 1
    assert "row 3: email is not an e-mail address ('nobody')" in result.output


def test_the_printed_template_is_a_valid_upload(run_command, upload_members):
    template = run_command("template", "members").stdout
    assert "2 members imported" in upload_members(template).output


def test_the_printed_feedback_has_its_formulas_escaped(run_command, client):
    client.post("/feedback", json={"text": "=Grüße"}).raise_for_status()

    content = run_command("feedback").stdout_bytes.decode("utf-8-sig")

    assert [row["text"] for row in csv.DictReader(io.StringIO(content))] == ["'=Grüße"]
