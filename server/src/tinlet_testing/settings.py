from pathlib import Path

from pydantic import HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from tinlet.settings import DatabaseUrl, Settings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
CACHE_DIRECTORY = REPOSITORY_DIRECTORY / ".cache"


class LocalSettings(Settings):
    """Settings with a default for everything. The repository's optional .env overrides them."""

    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env")

    database_url: DatabaseUrl = "postgresql:///tinlet"
    secret_key: SecretStr = SecretStr("development-only-secret-key-of-tinlet")
    storage_directory: Path = CACHE_DIRECTORY / "storage"
    website_url: HttpUrl = HttpUrl("http://localhost:8000")
    operator_name: str = "Tinlet"
    support_email: str = "support@example.com"
