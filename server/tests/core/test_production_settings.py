import pytest

from wayfill.main import create_production_app
from wayfill.settings import SettingsError


@pytest.mark.parametrize(
    "variable", ["SECRET_KEY", "GOOGLE_MAPS_API_KEY", "VALHALLA_URL", "SMTP_HOST", "MAIL_FROM"]
)
def test_production_refuses_to_start_without(variable, monkeypatch):
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(SettingsError, match=f"{variable}: Field required"):
        create_production_app()


def test_settings_error_does_not_print_a_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "too-short-secret")

    with pytest.raises(SettingsError, match="SECRET_KEY") as raised:
        create_production_app()

    assert "too-short-secret" not in str(raised.value)
