"""Settings read from the environment. Each entry point loads only the groups that it uses."""

from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import EmailStr, Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

DATABASE_URL_PREFIX = "mysql+pymysql://"


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print the other settings, secrets included.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def check_dialect(cls, url: SecretStr) -> SecretStr:
        # The mariadb dialect would ignore the tables' character set and timestamp precision.
        if not url.get_secret_value().startswith(DATABASE_URL_PREFIX):
            raise ValueError(f"must start with {DATABASE_URL_PREFIX}, also for MariaDB")
        return url


class MediaSettings(EnvironmentSettings):
    media_directory: Path


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str


class ApiSettings(EnvironmentSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    support_email: EmailStr
    service_time_zone: ZoneInfo = ZoneInfo("UTC")
    code_request_limit_per_ip_per_hour: PositiveInt = 60
    write_limit_per_minute: PositiveInt = 120
