from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_

from wayfill.sync.models import SyncedRecordRow
from wayfill.sync.schemas import Favourite, SavedRoute, SyncedRecord, Tombstone


@dataclass(frozen=True)
class Collection[RecordT: SyncedRecord]:
    name: str
    record_class: type[RecordT]
    # Tombstones do not count. The limit keeps a collection within one storage row on Android.
    max_record_count: int

    def build_filter(self, user_id: UUID) -> ColumnElement[bool]:
        return and_(SyncedRecordRow.user_id == user_id, SyncedRecordRow.collection == self.name)

    def parse_document(self, document: dict[str, Any]) -> RecordT | Tombstone:
        if document["deleted"]:
            return Tombstone.model_validate(document)
        return self.record_class.model_validate(document)


FAVOURITES = Collection("favourites", Favourite, max_record_count=1000)
ROUTES = Collection("routes", SavedRoute, max_record_count=200)
