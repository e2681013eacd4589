from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from wayfill.dependencies import DatabaseConnection
from wayfill.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    """Liveness: the process answers."""
    return Health(status="ok")


@router.get("/health/ready")
async def get_readiness(connection: DatabaseConnection) -> Health:
    """Readiness: the process reaches its database."""
    await connection.execute(select(1))
    return Health(status="ok")
