"""The production entry point of `celery --app wayfill.jobs.app worker` and `... beat`."""

from wayfill.jobs.factory import JobSettings, create_celery_app
from wayfill.settings import SettingsError, load_settings

try:
    app = create_celery_app(load_settings(JobSettings))
except SettingsError as error:
    raise SystemExit(str(error)) from None
