"""The development entry point of the API."""

import os

from fastapi import FastAPI

from dev.basemap.provider import LocalBasemap
from wayfill.application import create_app
from wayfill.main import create_production_app
from wayfill.osm.formats import OSM_FORMAT
from wayfill.settings import ApiSettings, load_settings


def create_development_app() -> FastAPI:
    """Create the production application, with the local basemap if there is no Google key."""
    settings = load_settings(ApiSettings)
    if settings.google_maps_api_key:
        return create_production_app()
    copyright_text = os.environ.get("BASEMAP_COPYRIGHT", OSM_FORMAT.attribution)
    return create_app(settings, LocalBasemap(settings.database_url, copyright_text))
