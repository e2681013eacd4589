from sqlalchemy import text

from tests.support.fuel import format_node
from wayfill.uploads.applying import apply_upload
from wayfill.uploads.enums import UploadKind
from wayfill.uploads.schemas import UploadOptions

ADMIN_EMAIL = "admin@example.com"
CAMPSITE_NODE = format_node(1, 47.7, 9.2, {"tourism": "camp_site", "name": "Lakeside"})
MEMBER_HEADER = "email,member_number,holder_name,valid_until\n"
MEMBER_LIST = MEMBER_HEADER + "a@example.com,007,A,2027-12-31\n"

QUERIES = {
    "club-sites": "SELECT * FROM club_sites ORDER BY id",
    "campsite-ratings": "SELECT * FROM campsite_ratings ORDER BY campsite_id",
    "fuel-benefits": "SELECT operator_key, station_id FROM fuel_benefit_memberships ORDER BY 1, 2",
    "members": "SELECT * FROM memberships ORDER BY email",
    "toll-tariffs": """
        SELECT country, kind, vehicle_class, name, price, currency, units_per_eur, validity_days,
               lat, lng, radius_m, valid_from, source
        FROM toll_tariffs ORDER BY 1, 2, 3, 4, valid_from
    """,
    "fuel-prices": """
        SELECT id, name, operator, street, postcode, city, lat, lng, opening_hours,
               fuel_type, price, updated_at
        FROM fuel_stations JOIN fuel_prices ON id = station_id
        WHERE source = 'fuel-prices' ORDER BY id, fuel_type
    """,
}


def read_rows(engine, kind):
    with engine.connect() as connection:
        return connection.execute(text(QUERIES[kind])).all()


def post_upload(client, kind="members", content=MEMBER_LIST, **parameters):
    files = {"file": ("club.csv", content)}
    return client.post(f"/admin/uploads/{kind}", params=parameters, files=files)


class Uploader:
    def __init__(self, engine, clock, directory):
        self.engine = engine
        self.clock = clock
        self.path = directory / "upload.csv"

    def apply(self, kind, content, **options):
        self.path.write_bytes(content.encode() if isinstance(content, str) else content)
        with self.engine.begin() as connection:
            return apply_upload(
                connection, UploadKind(kind), self.path, UploadOptions(**options), self.clock()
            )

    def apply_valid(self, kind, content, **options):
        result = self.apply(kind, content, **options)
        assert result.errors == []
        return result
