"""Settings, read from environment variables with the same names in upper case."""

from pathlib import Path
from typing import Annotated, Any, Literal, TypeVar

from pydantic import (
    BeforeValidator,
    EmailStr,
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from tinlet.credential_files import CertificatePath, PrivateKeyPath, ServiceAccountPath

MEGABYTE = 1_000_000

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
BucketUrl = Annotated[str, Field(pattern=r"^https?://[^/@\s]+/[a-z0-9.-]+/?$")]
CommaSeparatedList = Annotated[
    list[str], NoDecode, BeforeValidator(lambda text: [item.strip() for item in text.split(",")])
]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(extra="ignore", env_ignore_empty=True, frozen=True)


class DatabaseSettings(EnvironmentSettings):
    """The settings of commands that need only the database."""

    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 10


class S3Settings(EnvironmentSettings):
    s3_url: BucketUrl | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: SecretStr = SecretStr("")
    s3_secret_access_key: SecretStr = SecretStr("")

    @field_validator("s3_access_key_id", "s3_secret_access_key")
    @classmethod
    def require_credential(cls, credential: SecretStr, info: ValidationInfo) -> SecretStr:
        if info.data.get("s3_url") and not credential:
            raise ValueError("required for an S3 store")
        return credential


class StorageSettings(DatabaseSettings, S3Settings):
    """The settings of commands that need only the database and the files."""

    storage_directory: Path


class Settings(StorageSettings):
    """The settings that every entry point passes to the API and the worker."""

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    metrics_token: Annotated[SecretStr, Field(min_length=16)] | None = None
    celery_broker_url: SecretStr | None = None
    max_file_bytes: PositiveInt = 250 * MEGABYTE
    account_quota_bytes: PositiveInt = 5000 * MEGABYTE
    max_snapshot_bytes: PositiveInt = 20 * MEGABYTE
    max_expanded_snapshot_bytes: PositiveInt = 100 * MEGABYTE
    account_version_bytes: PositiveInt = 100 * MEGABYTE
    account_requests_per_minute: PositiveInt = 3000
    body_timeout_seconds: PositiveFloat = 60
    website_url: HttpUrl
    operator_name: str
    support_email: EmailStr
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    @property
    def website_origin(self) -> str:
        return str(self.website_url).removesuffix("/")


class ProductionSettings(Settings):
    """Adds the credentials of the external services. None of them has a default."""

    subscription_product_ids: CommaSeparatedList
    apple_bundle_id: str
    apple_app_id: int
    apple_team_id: str
    apple_sign_in_key_id: str
    apple_sign_in_key_path: PrivateKeyPath
    apple_store_issuer_id: str
    apple_store_key_id: str
    apple_store_key_path: PrivateKeyPath
    apple_root_certificate_path: CertificatePath
    google_web_client_id: str
    google_package_name: str
    google_service_account_path: ServiceAccountPath
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_encryption: Literal["starttls", "tls"] = "starttls"
    smtp_username: str
    smtp_password: SecretStr


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT], **values: Any) -> SettingsT:  # noqa: ANN401
    """Read settings_class, or exit with the names, never the values, of the invalid settings."""
    try:
        return settings_class(**values)
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        problems = [
            f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()
        ]
        raise SystemExit("\n  ".join(["Invalid settings:", *problems])) from None
