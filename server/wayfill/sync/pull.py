"""Reads a user's records in revision order."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.pagination import MAX_PAGE_SIZE, decode_cursor, encode_cursor
from wayfill.schemas import ApiModel
from wayfill.sync.collections import Collection
from wayfill.sync.models import SyncedRecordRow
from wayfill.sync.schemas import ChangePage, SyncedRecord, Tombstone


class ChangeQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class RevisionCursor(BaseModel):
    revision: int = Field(ge=0, lt=2**63)


async def list_changes[RecordT: SyncedRecord](
    connection: AsyncConnection,
    collection: Collection[RecordT],
    user_id: UUID,
    query: ChangeQuery,
    now: datetime,
) -> ChangePage[RecordT]:
    last_revision = decode_cursor(query.cursor, RevisionCursor).revision if query.cursor else 0
    result = await connection.execute(
        select(SyncedRecordRow.revision, SyncedRecordRow.document)
        .where(collection.build_filter(user_id), SyncedRecordRow.revision > last_revision)
        .order_by(SyncedRecordRow.revision)
        .limit(query.limit + 1)
    )
    rows = result.all()
    page_rows = rows[: query.limit]
    next_revision = page_rows[-1].revision if page_rows else last_revision
    return ChangePage(
        items=[collection.parse_document(row.document) for row in page_rows],
        next_cursor=encode_cursor(RevisionCursor(revision=next_revision)),
        has_more=len(rows) > query.limit,
        server_time=now,
    )


async def list_records[RecordT: SyncedRecord](
    connection: AsyncConnection, collection: Collection[RecordT], user_id: UUID
) -> list[RecordT | Tombstone]:
    documents = await connection.scalars(
        select(SyncedRecordRow.document)
        .where(collection.build_filter(user_id))
        .order_by(SyncedRecordRow.revision)
    )
    return [collection.parse_document(document) for document in documents]
