import psycopg
import pytest

from tinlet_dev.prepare import format_connection_error, prepare_database

DATABASE_URL = "postgresql://tinlet:secret@localhost/tinlet"


def test_unreachable_server_exits_with_message(settings, tmp_path):
    settings = settings.model_copy(update={"database_url": f"postgresql:///tinlet?host={tmp_path}"})

    with pytest.raises(SystemExit, match=r"^PostgreSQL is unreachable .*: start it"):
        prepare_database(settings, should_reset=False)


@pytest.mark.parametrize(
    "message",
    [
        'FATAL:  password authentication failed for user "tinlet"',
        'FATAL:  role "tinlet" does not exist',
        "fe_sendauth: no password supplied",
    ],
)
def test_message_identifies_refused_login(message):
    assert "refused the login" in format_connection_error(
        psycopg.OperationalError(message), DATABASE_URL
    )


def test_message_identifies_missing_privilege():
    assert "CREATEDB" in format_connection_error(
        psycopg.errors.InsufficientPrivilege(), DATABASE_URL
    )


def test_message_hides_password():
    assert "tinlet:***@localhost" in format_connection_error(
        psycopg.OperationalError(), DATABASE_URL
    )
