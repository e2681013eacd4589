"""Decides which version of a record the server keeps. No I/O."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from hashlib import sha256

from wayfill.errors import ErrorResponse
from wayfill.sync.schemas import SyncedRecord, Tombstone, UploadResult

# Covers the clock difference between API processes.
MAX_CLOCK_LEAD = timedelta(seconds=2)


def hash_record(record: SyncedRecord) -> bytes:
    return sha256(record.model_dump_json().encode()).digest()


def is_newer(candidate: SyncedRecord, stored: SyncedRecord | Tombstone) -> bool:
    """At equal times a deletion wins; otherwise the stored version stays."""
    return (candidate.updated_at, candidate.deleted) > (stored.updated_at, stored.deleted)


def is_active(record: SyncedRecord | Tombstone | None) -> bool:
    return record is not None and not record.deleted


@dataclass
class UploadMerger[RecordT: SyncedRecord]:
    """Merges uploaded records into `records_by_key` and collects what has to be written."""

    records_by_key: dict[str, RecordT | Tombstone]
    clamped_hashes: set[bytes]
    remaining_capacity: int
    now: datetime
    changed_records: dict[str, RecordT | Tombstone] = field(default_factory=dict)
    new_clamped_hashes: set[bytes] = field(default_factory=set)

    def merge_record(self, record: RecordT) -> UploadResult[RecordT]:
        key = record.get_key()
        stored = self.records_by_key.get(key)
        record_hash = hash_record(record)
        if record_hash in self.clamped_hashes:
            return UploadResult(item=stored, error=None)

        is_in_future = record.updated_at > self.now + MAX_CLOCK_LEAD
        if is_in_future:
            record = record.model_copy(update={"updated_at": self.now})

        if stored is None or is_newer(record, stored):
            added_count = is_active(record) - is_active(stored)
            if added_count > self.remaining_capacity:
                message = "The account holds the maximum number of records in this collection"
                error = ErrorResponse(code="LIMIT_REACHED", message=message, parameter=None)
                return UploadResult(item=None, error=error)
            self.remaining_capacity -= added_count
            self.records_by_key[key] = self.changed_records[key] = (
                Tombstone(key=key, updated_at=record.updated_at, deleted=True)
                if record.deleted
                else record
            )

        if is_in_future:
            self.new_clamped_hashes.add(record_hash)
        return UploadResult(item=self.records_by_key[key], error=None)
