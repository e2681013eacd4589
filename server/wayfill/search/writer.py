"""Computes the keys of new entries and writes them with their vocabulary."""

from typing import Any, NamedTuple

from sqlalchemy import Row, text

from wayfill.feeds.context import ImportContext
from wayfill.feeds.staging import (
    StagingTable,
    copy_records,
    create_staging_table,
    drop_staging_tables,
)
from wayfill.search.keys import build_entry_keys
from wayfill.search.normalization import list_spellings, normalize_words

BATCH_SIZE = 5_000


class KeysRecord(NamedTuple):
    """Values are separated by spaces, which COPY transfers faster than arrays."""

    target_id: str
    keys: str
    context_words: str
    name_words: str


STAGED_KEYS = StagingTable("staged_search_keys", KeysRecord, "search keys")


def create_pending_entries(context: ImportContext) -> None:
    """Create the table `pending_entries`, which `write_pending_entries` consumes."""
    context.execute("""
        CREATE TEMPORARY TABLE pending_entries (
            target_id text, fingerprint text, kind text, category text, names text[],
            street text, house_number text, postcode text, town text, further_context text,
            importance float8, lat float8, lng float8, lines geometry
        )
    """)


def write_pending_entries(context: ImportContext, index_source: str) -> None:
    connection = context.connection
    create_staging_table(connection, STAGED_KEYS)
    select_pending = text("""
        SELECT target_id, names, importance, lat, lng,
               concat_ws(' ', street, house_number, postcode, town, further_context) AS context
        FROM pending_entries
    """).execution_options(yield_per=BATCH_SIZE)
    for rows in connection.execute(select_pending).partitions(BATCH_SIZE):
        copy_records(connection, STAGED_KEYS, map(_build_keys_record, rows))
    context.execute(f"ANALYZE pending_entries, {STAGED_KEYS.name}")
    context.execute(
        f"""
        INSERT INTO search_entries (
            source, target_id, fingerprint, kind, category, names, street, house_number, postcode,
            town, context_words, importance, lat, lng, shape, keys
        )
        SELECT :index_source, target_id, fingerprint, kind, category, names, street, house_number,
               postcode, town, string_to_array(context_words, ' '), importance, lat, lng,
               coalesce(lines, ST_Point(lng, lat, 4326)),
               array_to_tsvector(string_to_array(keys, ' '))
        FROM pending_entries JOIN {STAGED_KEYS.name} USING (target_id)
        -- Neighbours share pages, which shortens the index scans of a grid cell.
        ORDER BY ST_Point(lng, lat)
        """,
        index_source=index_source,
    )
    # GIN writes in bulk through its pending list. Lookups scan that list, so it is emptied here.
    context.execute("SELECT gin_clean_pending_list('ix_search_entries_keys')")
    context.execute(
        f"""
        INSERT INTO search_words (word, source)
        SELECT DISTINCT word, :index_source
        FROM {STAGED_KEYS.name}, string_to_table(name_words || ' ' || context_words, ' ') AS word
        WHERE word >= 'a' COLLATE "C"
        ON CONFLICT DO NOTHING
        """,
        index_source=index_source,
    )
    drop_staging_tables(connection, [STAGED_KEYS])
    context.execute("DROP TABLE pending_entries")


def _build_keys_record(row: Row[Any]) -> KeysRecord:
    spellings = [words for name in row.names for words in list_spellings(name)]
    context_words = dict.fromkeys(normalize_words(row.context))
    keys = build_entry_keys(spellings, context_words, (row.lat, row.lng), row.importance)
    name_words = {word for words in spellings for word in words}
    return KeysRecord(row.target_id, " ".join(keys), " ".join(context_words), " ".join(name_words))
