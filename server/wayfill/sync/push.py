"""Applies an upload in one transaction."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.auth.models import UserRow
from wayfill.auth.sessions import UnauthorizedError
from wayfill.dependencies import begin_transaction
from wayfill.errors import ErrorResponse
from wayfill.live.events import publish_account_change
from wayfill.rate_limits.service import RateLimit, enforce_rate_limit
from wayfill.sync.collections import Collection
from wayfill.sync.merge import UploadMerger, hash_record
from wayfill.sync.models import ClampedWriteRow, SyncedRecordRow
from wayfill.sync.schemas import SyncedRecord, Tombstone, UploadResponse, UploadResult

UPLOAD_LIMIT = RateLimit("sync-uploads", max_requests=600, window=timedelta(hours=1))
CLAMPED_WRITE_RETENTION = timedelta(days=400)


async def apply_upload[RecordT: SyncedRecord](
    connection: AsyncConnection,
    collection: Collection[RecordT],
    user_id: UUID,
    items: Sequence[RecordT | ErrorResponse],
    now: datetime,
) -> UploadResponse[RecordT]:
    await enforce_rate_limit(connection, UPLOAD_LIMIT, str(user_id), now)
    records = [item for item in items if not isinstance(item, ErrorResponse)]
    async with begin_transaction(connection):
        last_revision = await lock_sync_revision(connection, user_id)
        merger = await load_merger(connection, collection, user_id, records, now)
        results: list[UploadResult[RecordT]] = [
            UploadResult(item=None, error=item)
            if isinstance(item, ErrorResponse)
            else merger.merge_record(item)
            for item in items
        ]
        if merger.new_clamped_hashes:
            await save_clamped_writes(connection, user_id, merger.new_clamped_hashes, now)
        if merger.changed_records:
            changed_records = list(merger.changed_records.values())
            await save_records(connection, collection, user_id, changed_records, last_revision)
            await publish_account_change(connection, str(user_id))
    return UploadResponse(results=results)


async def lock_sync_revision(connection: AsyncConnection, user_id: UUID) -> int:
    """Serialise the user's uploads until the transaction ends.

    Revisions therefore commit in ascending order, and no cursor can pass an uncommitted write.
    """
    revision = await connection.scalar(
        select(UserRow.sync_revision).where(UserRow.id == user_id).with_for_update(key_share=True)
    )
    if revision is None:
        raise UnauthorizedError
    return revision


async def load_merger[RecordT: SyncedRecord](
    connection: AsyncConnection,
    collection: Collection[RecordT],
    user_id: UUID,
    records: Sequence[RecordT],
    now: datetime,
) -> UploadMerger[RecordT]:
    stored_rows = await connection.execute(
        select(SyncedRecordRow.key, SyncedRecordRow.document).where(
            collection.build_filter(user_id),
            SyncedRecordRow.key.in_([record.get_key() for record in records]),
        )
    )
    clamped_hashes = await connection.scalars(
        select(ClampedWriteRow.record_hash).where(
            ClampedWriteRow.user_id == user_id,
            ClampedWriteRow.record_hash.in_([hash_record(record) for record in records]),
        )
    )
    active_count = await connection.execute(
        select(func.count()).where(collection.build_filter(user_id), ~SyncedRecordRow.is_deleted)
    )
    return UploadMerger(
        records_by_key={key: collection.parse_document(document) for key, document in stored_rows},
        clamped_hashes=set(clamped_hashes),
        remaining_capacity=collection.max_record_count - active_count.scalar_one(),
        now=now,
    )


async def save_clamped_writes(
    connection: AsyncConnection, user_id: UUID, record_hashes: set[bytes], now: datetime
) -> None:
    await connection.execute(
        insert(ClampedWriteRow).values(user_id=user_id, expires_at=now + CLAMPED_WRITE_RETENTION),
        [{"record_hash": record_hash} for record_hash in record_hashes],
    )


async def save_records[RecordT: SyncedRecord](
    connection: AsyncConnection,
    collection: Collection[RecordT],
    user_id: UUID,
    records: Sequence[RecordT | Tombstone],
    last_revision: int,
) -> None:
    statement = insert(SyncedRecordRow).values(user_id=user_id, collection=collection.name)
    await connection.execute(
        statement.on_conflict_do_update(
            index_elements=["user_id", "collection", "key"],
            set_={
                name: statement.excluded[name] for name in ("revision", "is_deleted", "document")
            },
        ),
        [
            {
                "key": record.get_key(),
                "revision": revision,
                "is_deleted": record.deleted,
                "document": record.model_dump(mode="json", by_alias=True),
            }
            for revision, record in enumerate(records, start=last_revision + 1)
        ],
    )
    await connection.execute(
        update(UserRow)
        .where(UserRow.id == user_id)
        .values(sync_revision=last_revision + len(records))
    )
