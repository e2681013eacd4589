"""`members`: the memberships behind the digital card, by e-mail address."""

from collections.abc import Iterator
from datetime import date
from functools import partial
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, BaseModel

from wayfill.feeds.cells import CodeCell, DateCell, EmailCell, TextCell, UngroupedCodeCell
from wayfill.feeds.context import ImportContext
from wayfill.feeds.formats import FeedFormat, ImportTarget
from wayfill.feeds.readers.spreadsheet import parse_spreadsheet
from wayfill.feeds.staged_rows import reject_repeated_rows, reject_rows, replace_rows
from wayfill.feeds.staging import StagingTable
from wayfill.members.schemas import MAX_BARCODE_LENGTH


def _check_encodable(cell: str) -> str:
    if not cell.isascii() or len(cell) > MAX_BARCODE_LENGTH:
        raise ValueError(f"must be at most {MAX_BARCODE_LENGTH} ASCII characters to fit a barcode")
    return cell


class MemberColumns(BaseModel):
    email: EmailCell
    member_number: Annotated[CodeCell, AfterValidator(_check_encodable)]
    holder_name: TextCell
    valid_until: DateCell
    barcode_value: Annotated[UngroupedCodeCell, AfterValidator(_check_encodable)] | None = None


class MemberRecord(NamedTuple):
    row_number: int
    email: str
    member_number: str
    holder_name: str
    valid_until: date
    barcode_value: str


STAGED_MEMBERS = StagingTable("staged_memberships", MemberRecord, "members")


def _build_records(row: MemberColumns, row_number: int) -> Iterator[MemberRecord]:
    barcode_value = row.barcode_value or row.member_number.replace(" ", "")
    yield MemberRecord(
        row_number, row.email, row.member_number, row.holder_name, row.valid_until, barcode_value
    )


def _check_members(context: ImportContext) -> None:
    reject_repeated_rows(context, STAGED_MEMBERS, "email")
    predicate = "has lost the leading zeros of the stored value; format the column as text"
    for column in ("member_number", "barcode_value"):
        has_lost_zeros = f"""EXISTS (
            SELECT FROM memberships AS stored
            WHERE stored.email = staged.email AND stored.{column} <> staged.{column}
              AND ltrim(stored.{column}, '0') = staged.{column}
        )"""
        reject_rows(context, STAGED_MEMBERS, column, predicate, has_lost_zeros)


def _merge_members(context: ImportContext) -> None:
    replace_rows(context, "memberships", STAGED_MEMBERS, "email")


MEMBERS_FORMAT = FeedFormat(
    name="members",
    attribution="",
    parse=partial(parse_spreadsheet, row_model=MemberColumns, build_records=_build_records),
    targets=(ImportTarget("memberships", (STAGED_MEMBERS,), _merge_members, _check_members),),
)
