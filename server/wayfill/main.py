"""The production entry point, which `wayfill serve` runs."""

from fastapi import FastAPI
from pydantic import EmailStr, Field, SecretStr

from wayfill.application import create_app
from wayfill.basemap.google import GoogleBasemap
from wayfill.clock import get_system_time
from wayfill.settings import ApiSettings, load_settings


class ProductionSettings(ApiSettings):
    google_maps_api_key: SecretStr
    requests_per_minute: int = Field(default=1800, ge=1)
    smtp_host: str
    mail_from: EmailStr


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    basemap = GoogleBasemap(settings.google_maps_api_key.get_secret_value(), get_system_time)
    return create_app(settings, basemap)
