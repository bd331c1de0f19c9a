"""Routes that exist only in development: test logins, sent email and the clock."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from dev.api.stand_ins import ConsoleMailer, OffsetClock
from dev.sample_data.logins import TEST_LOGINS, TestLogin
from sniffwell.auth.schemas import CodeRequest, SignInResult
from sniffwell.auth.service import sign_in_user
from sniffwell.core.dependencies import AppDependencies, RequestSession
from sniffwell.core.schemas import RequestModel, ResponseModel
from sniffwell.scheduler import JOB_INTERVALS


class SentEmail(ResponseModel):
    subject: str
    text: str


class ClockOffset(RequestModel):
    offset_seconds: float


def create_dev_router(clock: OffsetClock, mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/test-logins")
    def list_test_logins() -> list[TestLogin]:
        return TEST_LOGINS

    @router.post("/sign-in")
    def sign_in_without_code(
        body: CodeRequest, session: RequestSession, dependencies: AppDependencies
    ) -> SignInResult:
        result = sign_in_user(session, clock, dependencies.settings, body.email)
        session.commit()
        return result

    @router.get("/mail")
    def list_sent_emails(recipient: str) -> list[SentEmail]:
        return [
            SentEmail(subject=email.subject, text=email.render_text())
            for email in mailer.emails
            if email.recipient == recipient
        ]

    @router.post("/clock", status_code=HTTPStatus.NO_CONTENT)
    def set_clock_offset(body: ClockOffset, dependencies: AppDependencies) -> None:
        clock.offset = timedelta(seconds=body.offset_seconds)
        for job in JOB_INTERVALS:
            job(dependencies)

    return router
