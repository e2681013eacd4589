import pytest

from tests.support.accounts import sign_in
from tests.support.fuel import format_node, import_extract
from tests.support.uploads import ADMIN_EMAIL, CAMPSITE_NODE, Uploader
from wayfill.uploads.csv_templates import get_template_path


@pytest.fixture
def mail_client(start_mail_client):
    return start_mail_client(admin_emails=[ADMIN_EMAIL.upper()])


@pytest.fixture
def admin_client(mail_client, mailbox):
    mail_client.headers.update(sign_in(mail_client, mailbox, ADMIN_EMAIL))
    return mail_client


@pytest.fixture
def uploader(engine, clock, tmp_path):
    return Uploader(engine, clock, tmp_path)


@pytest.fixture
def known_places(feed_importer, uploader):
    """The campsites and fuel stations that the templates refer to."""
    corners = [format_node(10 + index, 47.6 + index / 1000, 9.2) for index in range(2)]
    corners.append(format_node(12, 47.6, 9.201))
    references = "".join(f'<nd ref="{node_id}"/>' for node_id in (10, 11, 12, 10))
    way = f'<way id="2">{references}<tag k="tourism" v="camp_site"/></way>'
    import_extract(feed_importer, CAMPSITE_NODE, *corners, way)
    uploader.apply_valid("fuel-prices", get_template_path("fuel-prices").read_bytes())
