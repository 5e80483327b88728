from ipaddress import ip_network
from typing import Annotated, Literal, Self
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from pydantic import AfterValidator, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def require_scheme(*schemes: str) -> AfterValidator:
    def validate_url(url: str) -> str:
        if urlsplit(url).scheme not in schemes:
            raise ValueError(f"scheme must be one of: {', '.join(schemes)}")
        return url

    return AfterValidator(validate_url)


def require_https(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme != "https" and parts.hostname not in LOOPBACK_HOSTS:
        raise ValueError("scheme must be https unless the host is loopback")
    return url


BaseUrl = Annotated[
    str, require_scheme("http", "https"), AfterValidator(lambda url: url.rstrip("/"))
]
SecureBaseUrl = Annotated[BaseUrl, AfterValidator(require_https)]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, require_scheme("postgresql", "postgres"), Field(repr=False)]
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: Annotated[str, require_scheme("redis", "rediss"), Field(repr=False)]
    secret_key: SecretStr = Field(min_length=32)
    token_encryption_keys: Annotated[list[SecretStr], NoDecode]
    public_base_url: SecureBaseUrl
    trusted_proxies: Annotated[list[str], NoDecode] = []
    metrics_token: SecretStr | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    smtp_url: Annotated[str, require_scheme("smtp", "smtps"), Field(repr=False)]
    mail_from: str
    media_storage_url: Annotated[str, require_scheme("file", "s3")]
    khqr_ttl_minutes: int = Field(default=24 * 60, ge=1)

    llm_base_url: BaseUrl
    llm_api_key: SecretStr
    llm_model: str
    llm_token_limit_field: Literal["max_tokens", "max_completion_tokens"] = "max_completion_tokens"

    telegram_api_url: SecureBaseUrl = "https://api.telegram.org"

    meta_app_id: str | None = None
    meta_app_secret: SecretStr | None = None
    meta_verify_token: SecretStr | None = None
    graph_api_url: SecureBaseUrl = "https://graph.facebook.com"
    graph_api_version: str = "v26.0"
    meta_dialog_url: SecureBaseUrl = "https://www.facebook.com"
    meta_media_origins: Annotated[list[SecureBaseUrl], NoDecode] = [
        "https://*.fbcdn.net",
        "https://cdn.fbsbx.com",
        "https://lookaside.fbsbx.com",
        "https://platform-lookaside.fbsbx.com",
    ]

    @field_validator(
        "token_encryption_keys", "trusted_proxies", "meta_media_origins", mode="before"
    )
    @classmethod
    def split_list(cls, value: str | list[str]) -> list[str]:
        return [item.strip() for item in value.split(",")] if isinstance(value, str) else value

    @field_validator("token_encryption_keys")
    @classmethod
    def validate_fernet_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys

    @field_validator("trusted_proxies")
    @classmethod
    def validate_networks(cls, networks: list[str]) -> list[str]:
        # Uvicorn would ignore a misspelt address, and trust every client for "*".
        for network in networks:
            ip_network(network)
        return networks

    @model_validator(mode="after")
    def validate_meta_settings(self) -> Self:
        values = [self.meta_app_id, self.meta_app_secret, self.meta_verify_token]
        if any(values) and not all(values):
            raise ValueError(
                "META_APP_ID, META_APP_SECRET and META_VERIFY_TOKEN must be set together"
            )
        return self
