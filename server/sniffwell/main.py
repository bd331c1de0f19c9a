"""The production entry point: uvicorn sniffwell.main:app."""

from sniffwell.application import create_app
from sniffwell.core.clock import Clock
from sniffwell.core.database import DATABASE_TIMEOUT_SECONDS, connect_to_mysql
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.mail import SmtpMailer
from sniffwell.core.media_storage import DirectoryMediaStorage
from sniffwell.core.request_logging import configure_logging
from sniffwell.core.settings import ApiSettings, DatabaseSettings, MediaSettings, SmtpSettings

configure_logging()
settings = ApiSettings()
database_url = DatabaseSettings().database_url.get_secret_value()
app = create_app(
    Dependencies(
        settings=settings,
        database=connect_to_mysql(database_url, DATABASE_TIMEOUT_SECONDS),
        clock=Clock(settings.service_time_zone),
        mailer=SmtpMailer(SmtpSettings()),
        media_storage=DirectoryMediaStorage(MediaSettings().media_directory),
    )
)
