"""The benefit programme. Memberships have their own table, so that they survive imports."""

from wayfill.feeds.context import ImportContext


def merge_benefits(context: ImportContext) -> None:
    context.execute("DELETE FROM fuel_benefit_memberships WHERE source = :source")
    context.execute("""
        INSERT INTO fuel_benefit_memberships (source, operator_key, station_id)
        SELECT DISTINCT :source, operator_key, station_id FROM staged_fuel_benefits
    """)
    update_benefit_flags(context)


def update_benefit_flags(context: ImportContext) -> None:
    """A station is a member through its operator, or through the id of any of its records."""
    context.execute("""
        UPDATE fuel_stations SET benefit_programme = NOT benefit_programme
        WHERE benefit_programme <> coalesce(
            operator_key IN (SELECT operator_key FROM fuel_benefit_memberships)
            OR id IN (
                SELECT record.station_id
                FROM fuel_benefit_memberships AS membership
                JOIN fuel_station_records AS record ON record.id = membership.station_id
            ),
            false
        )
    """)
