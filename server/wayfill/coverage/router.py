from fastapi import APIRouter

from wayfill.coverage.schemas import Coverage
from wayfill.coverage.service import load_coverage
from wayfill.dependencies import DatabaseConnection

router = APIRouter(tags=["coverage"])


@router.get("/coverage")
async def get_coverage(connection: DatabaseConnection) -> Coverage:
    """Where the loaded data lies, whether it is demo data, and whom to credit."""
    return await load_coverage(connection)
