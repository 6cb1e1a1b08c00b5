import re
import shutil

import pytest

from dev.settings import SERVER_DIRECTORY
from pjata.core.database import build_asyncpg_url
from pjata.core.settings import Settings, load_settings

EXAMPLE_PATH = SERVER_DIRECTORY / ".env.example"
REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://database.test/pjata",
    "JWT_SECRET": "s" * 32,
    "SMTP_URL": "smtp://mail.test",
    "BROKER_URL": "redis://broker.test",
    "GEOCODER_URL": "http://geocoder.test",
    "PUSH_GATEWAY_URL": "http://gateway.test",
}


@pytest.fixture(autouse=True)
def empty_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def set_variables(monkeypatch):
    def set_all(**overrides):
        for name, value in (REQUIRED_VARIABLES | overrides).items():
            monkeypatch.setenv(name, value)

    return set_all


def test_unedited_example_file_names_every_required_variable():
    shutil.copy(EXAMPLE_PATH, ".env")

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert re.findall(r"(\w+): Field required", str(exit_info.value)) == list(REQUIRED_VARIABLES)


@pytest.mark.parametrize(
    ("name", "value"), [("JWT_SECRET", "hunter2"), ("DATABASE_URL", "mysql://pjata:hunter2@database.test")]
)
def test_invalid_variable_is_named_without_its_value(set_variables, name, value):
    set_variables(**{name: value})

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings()

    assert "hunter2" not in str(exit_info.value)


@pytest.mark.parametrize(
    ("value", "expected_emails"), [("", set()), (" A@Example.com, b@example.com,", {"a@example.com", "b@example.com"})]
)
def test_admin_emails_are_split_and_lowercased(set_variables, value, expected_emails):
    set_variables(ADMIN_EMAILS=value)

    assert load_settings().admin_emails == expected_emails


def test_example_file_lists_every_setting():
    documented_names = set(re.findall(r"^(\w+)=", EXAMPLE_PATH.read_text().lower(), re.MULTILINE))

    assert documented_names == set(Settings.model_fields)


def test_example_file_shows_default_values(set_variables):
    set_variables()

    assert Settings(_env_file=EXAMPLE_PATH).model_dump() == Settings().model_dump()


def test_build_asyncpg_url_renames_sslmode():
    url = build_asyncpg_url("postgres://database.test/pjata?sslmode=require")

    assert str(url) == "postgresql+asyncpg://database.test/pjata?ssl=require"
