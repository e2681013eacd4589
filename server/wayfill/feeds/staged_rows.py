"""Checks and merges for staged spreadsheet rows, whose records have the field `row_number`."""

from collections.abc import Sequence

from wayfill.feeds.context import ImportContext
from wayfill.feeds.errors import RecordError
from wayfill.feeds.records import Rejection
from wayfill.feeds.snapshots import refuse_mass_deletion
from wayfill.feeds.staging import StagingTable


def reject_rows(
    context: ImportContext,
    table: StagingTable,
    column: str,
    predicate: str,
    condition_sql: str,
    **parameters: object,
) -> None:
    """Unstage and report the rows that meet `condition_sql`, in which the table is `staged`."""
    rows = context.execute(
        f"""
        WITH rejected AS (
            DELETE FROM {table.name} AS staged WHERE {condition_sql} RETURNING row_number, {column}
        )
        SELECT * FROM rejected ORDER BY row_number
        """,
        **parameters,
    )
    for row in rows.mappings():
        row_number = row["row_number"]
        error = RecordError(f"{column} {predicate}", row[column], column)
        context.report.imported_counts[table.label] -= 1
        context.report.add_rejection(Rejection.from_error(error, f"row {row_number}", row_number))


def reject_repeated_rows(
    context: ImportContext, table: StagingTable, *key_columns: str, key_sql: str | None = None
) -> None:
    """Of several rows with the same `key_columns`, reject all but the first.

    `key_sql` replaces the plain comparison of the columns.
    """
    first_column, *other_columns = key_columns
    qualifier = f" with the same {', '.join(other_columns)}" if other_columns else ""
    repeated_records = f"""
        SELECT unnest((array_agg(record_number ORDER BY record_number))[2:])
        FROM {table.name} GROUP BY {key_sql or ", ".join(key_columns)} HAVING count(*) > 1
    """
    predicate = f"repeats an earlier row{qualifier}"
    reject_rows(context, table, first_column, predicate, f"record_number IN ({repeated_records})")


def replace_rows(
    context: ImportContext,
    table_name: str,
    staged: StagingTable,
    key_sql: str,
    extra_values: Sequence[tuple[str, str]] = (),
) -> None:
    """Write `staged` to `table_name`, in place of the rows with an equal `key_sql`.

    The other rows are deleted unless the import is partial. `extra_values` are pairs of a column
    that the records lack and its SQL expression.
    """
    replaced_count = context.execute(
        f"DELETE FROM {table_name} WHERE ({key_sql}) IN (SELECT {key_sql} FROM {staged.name})"
    ).rowcount
    if not context.options.is_partial:
        deleted_count = context.execute(f"DELETE FROM {table_name}").rowcount
        existing_count = replaced_count + deleted_count
        refuse_mass_deletion(
            context, staged.label, deleted_count=deleted_count, existing_count=existing_count
        )
        context.report.deleted_counts[staged.label] += deleted_count
    values = {name: name for name in staged.get_column_types() if name != "row_number"}
    values.update(extra_values)
    context.execute(f"""
        INSERT INTO {table_name} ({", ".join(values)})
        SELECT {", ".join(values.values())} FROM {staged.name}
    """)
    context.execute(f"ANALYZE {table_name}")
