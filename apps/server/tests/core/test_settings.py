import re
from pathlib import Path

import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from dev.environment import parse_settings
from mouy.cli import cli
from mouy.core.settings import Settings


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "too short"),
        ("TOKEN_ENCRYPTION_KEYS", "not-a-fernet-key"),
        ("PUBLIC_BASE_URL", "http://api.example.com"),
        ("DATABASE_URL", "mysql://127.0.0.1/mouy"),
        ("MEDIA_STORAGE_URL", "/var/lib/mouy"),
        ("TRUSTED_PROXIES", "*"),
    ],
)
def test_invalid_setting_stops_start_up_and_is_named(environment, variable, value):
    result = CliRunner().invoke(cli, ["migrate"], env={**environment, variable: value})

    assert (result.exit_code, result.stderr.split(":")[0]) == (2, variable)


def test_partial_meta_settings_are_refused(environment):
    with pytest.raises(ValidationError, match="must be set together"):
        parse_settings({**environment, "META_APP_SECRET": None})


def test_example_file_lists_every_setting():
    example = (Path(__file__).parents[2] / ".env.example").read_text()

    variables = re.findall(r"^#?([A-Z_]+)=", example, re.MULTILINE)

    assert set(map(str.lower, variables)) == set(Settings.model_fields)
