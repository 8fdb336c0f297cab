import pytest

from quitus.production.settings import ProductionSettings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/quitus",
    "REDIS_URL": "redis://localhost/0",
    "SECRET_KEY": "s" * 32,
    "FILES_DIRECTORY": "files",
    "MAIL_FROM_ADDRESS": "documents@example.com",
    "SMTP_HOST": "localhost",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch: pytest.MonkeyPatch) -> None:
    for field_name in ProductionSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_mail_is_encrypted_by_default() -> None:
    assert load_settings().smtp_security == "starttls"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_variable_prevents_the_start(monkeypatch: pytest.MonkeyPatch, name: str) -> None:
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_google_client_needs_all_of_its_settings(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("GOOGLE_CLIENT_ID", "client-id")

    with pytest.raises(SystemExit, match="GOOGLE_CLIENT_SECRET"):
        load_settings()


def test_google_redirect_must_use_https(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("GOOGLE_CLIENT_ID", "client-id")
    monkeypatch.setenv("GOOGLE_CLIENT_SECRET", "client-secret")
    monkeypatch.setenv("GOOGLE_REDIRECT_URI", "http://api.example.com/auth/google/callback")

    with pytest.raises(SystemExit, match="https://"):
        load_settings()


def test_short_secret_key_is_refused_without_being_printed(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match="SECRET_KEY") as raised:
        load_settings()

    assert "hunter2" not in str(raised.value)


@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({"BOUNCE_ADDRESS": "bounces@example.com"}, "IMAP_HOST"),
        ({"SMTP_USERNAME": "quitus"}, "SMTP_PASSWORD"),
        ({"SMTP_USERNAME": "a", "SMTP_PASSWORD": "b", "SMTP_SECURITY": "none"}, "unencrypted"),
        ({"SMTP_USERNAME": "quitus", "SMTP_PASSWORD": "été"}, "SMTP_PASSWORD.*ASCII"),
        ({"IMAP_PASSWORD": "été"}, "IMAP_PASSWORD.*ASCII"),
    ],
)
def test_inconsistent_mail_settings_are_refused(
    monkeypatch: pytest.MonkeyPatch, variables: dict[str, str], expected_message: str
) -> None:
    for name, value in variables.items():
        monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=expected_message):
        load_settings()
