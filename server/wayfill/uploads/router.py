from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import aiofiles
from fastapi import APIRouter, Depends, Query, Request, Response
from starlette.datastructures import UploadFile

from wayfill.auth.admin import AdminEmail, require_admin
from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.errors import InvalidParameterError, NotFoundError
from wayfill.feedback.export import SELECT_FEEDBACK, format_feedback_csv
from wayfill.feeds.fields import clean_text
from wayfill.uploads import service
from wayfill.uploads.csv_templates import get_template_path
from wayfill.uploads.enums import UploadKind
from wayfill.uploads.schemas import UploadJob, UploadJobList, UploadQuery

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_admin)])

UPLOADS_PATH = "/admin/uploads/"

_FILE_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}


class CsvResponse(Response):
    media_type = "text/csv"


def _build_download(file_name: str, content: bytes) -> CsvResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return CsvResponse(content, headers=headers)


# FastAPI would receive a declared file parameter before it checks the caller's authorisation.
@router.post(
    "/uploads/{kind}",
    status_code=HTTPStatus.ACCEPTED,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": _FILE_FORM_SCHEMA}},
        }
    },
)
async def create_upload(
    kind: UploadKind,
    options: Annotated[UploadQuery, Query()],
    request: Request,
    admin_email: AdminEmail,
    connection: DatabaseConnection,
    now: CurrentTime,
) -> UploadJob:
    """Queue a CSV file. Poll the returned job until it has succeeded or failed."""
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidParameterError("file", "expected a file in a multipart/form-data body")
        if len(form.multi_items()) > 1:
            raise InvalidParameterError(
                "body", "expected only the field file; dryRun and replace are query parameters"
            )
        content = await file.read()
    return await service.queue_upload(
        connection,
        kind,
        options,
        file_name=clean_text(file.filename) or "",
        content=content,
        uploaded_by=admin_email,
        now=now,
    )


@router.get("/jobs")
async def list_upload_jobs(connection: DatabaseConnection) -> UploadJobList:
    """Return the 100 most recent jobs, newest first."""
    return UploadJobList(items=await service.list_recent_jobs(connection))


@router.get("/jobs/{job_id}")
async def get_upload_job(job_id: UUID, connection: DatabaseConnection) -> UploadJob:
    job = await service.find_job(connection, job_id)
    if job is None:
        raise NotFoundError(f"No upload job has the id {job_id}")
    return job


@router.get("/templates/{kind}", response_class=CsvResponse)
async def get_upload_template(kind: UploadKind) -> CsvResponse:
    path = get_template_path(kind)
    async with aiofiles.open(path, "rb") as file:
        return _build_download(path.name, await file.read())


@router.get("/feedback", response_class=CsvResponse)
async def export_feedback(connection: DatabaseConnection) -> CsvResponse:
    """Return all feedback as CSV, oldest first."""
    rows = await connection.execute(SELECT_FEEDBACK)
    return _build_download("feedback.csv", format_feedback_csv(rows))
