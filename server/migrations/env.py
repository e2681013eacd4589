"""Runs migrations on DATABASE_URL, or on the `database_url` attribute that a caller passes."""

from alembic import context
from geoalchemy2 import alembic_helpers

from wayfill.database import create_batch_engine
from wayfill.models import metadata
from wayfill.settings import DatabaseSettings, load_settings


def is_own_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables of PostGIS and of Celery's development broker."""
    if object_type != "table" or name is None:
        return True
    return name != "spatial_ref_sys" and not name.startswith("kombu_")


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url")
    engine = create_batch_engine(database_url or load_settings(DatabaseSettings).database_url)
    with engine.begin() as connection:
        context.configure(
            connection=connection,
            target_metadata=metadata,
            include_name=is_own_object,
            render_item=alembic_helpers.render_item,
        )
        context.run_migrations()
    engine.dispose()


run_migrations()
