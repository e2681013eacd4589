from typing import Annotated

from fastapi import APIRouter, Query

from wayfill.auth.dependencies import CurrentSession
from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.sync.collections import FAVOURITES, ROUTES
from wayfill.sync.pull import ChangeQuery, list_changes
from wayfill.sync.push import apply_upload
from wayfill.sync.schemas import ChangePage, Favourite, SavedRoute, Upload, UploadResponse

router = APIRouter(tags=["sync"])

ChangeParameters = Annotated[ChangeQuery, Query()]


@router.get("/favourites")
async def list_favourite_changes(
    query: ChangeParameters,
    session: CurrentSession,
    connection: DatabaseConnection,
    now: CurrentTime,
) -> ChangePage[Favourite]:
    """Return the favourites and tombstones written after `cursor`."""
    return await list_changes(connection, FAVOURITES, session.user_id, query, now)


@router.put("/favourites")
async def upload_favourites(
    upload: Upload[Favourite],
    session: CurrentSession,
    connection: DatabaseConnection,
    now: CurrentTime,
) -> UploadResponse[Favourite]:
    """Merge each item; the newest `updatedAt` wins."""
    return await apply_upload(connection, FAVOURITES, session.user_id, upload.items, now)


@router.get("/routes")
async def list_route_changes(
    query: ChangeParameters,
    session: CurrentSession,
    connection: DatabaseConnection,
    now: CurrentTime,
) -> ChangePage[SavedRoute]:
    """Return the saved routes and tombstones written after `cursor`."""
    return await list_changes(connection, ROUTES, session.user_id, query, now)


@router.put("/routes")
async def upload_routes(
    upload: Upload[SavedRoute],
    session: CurrentSession,
    connection: DatabaseConnection,
    now: CurrentTime,
) -> UploadResponse[SavedRoute]:
    """Merge each item; the newest `updatedAt` wins."""
    return await apply_upload(connection, ROUTES, session.user_id, upload.items, now)
