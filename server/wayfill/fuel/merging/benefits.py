"""The benefit programme. Memberships have their own table, so that they survive imports."""

from wayfill.feeds.context import ImportContext
from wayfill.feeds.staged_rows import reject_rows
from wayfill.fuel.records import STAGED_BENEFITS


def check_benefits(context: ImportContext) -> None:
    """A stored membership stays valid while its stations are missing from the feeds."""
    is_unknown_operator = """
        operator_key IS NOT NULL
        AND NOT EXISTS (SELECT FROM fuel_stations WHERE operator_key = staged.operator_key)
        AND NOT EXISTS (
            SELECT FROM fuel_benefit_memberships WHERE operator_key = staged.operator_key
        )
    """
    is_unknown_station = """
        station_id IS NOT NULL
        AND NOT EXISTS (SELECT FROM fuel_station_records WHERE id = staged.station_id)
        AND NOT EXISTS (SELECT FROM fuel_benefit_memberships WHERE station_id = staged.station_id)
    """
    reject_rows(context, STAGED_BENEFITS, "operator", "has no known station", is_unknown_operator)
    reject_rows(
        context, STAGED_BENEFITS, "station_id", "names no known station", is_unknown_station
    )


def merge_benefits(context: ImportContext) -> None:
    delete_memberships = "DELETE FROM fuel_benefit_memberships WHERE source = :source"
    context.execute(f"""
        {delete_memberships} AND (
            operator_key IN (SELECT operator_key FROM staged_fuel_benefits)
            OR station_id IN (SELECT station_id FROM staged_fuel_benefits)
        )
    """)
    if not context.options.is_partial:
        deleted_count = context.execute(delete_memberships).rowcount
        context.report.deleted_counts[STAGED_BENEFITS.label] += deleted_count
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
