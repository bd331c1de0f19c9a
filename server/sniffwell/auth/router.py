from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth import service, sign_in_codes
from sniffwell.auth.dependencies import TokenId
from sniffwell.auth.schemas import CodeRequest, CodeRequestResult, CodeVerification, SignInResult
from sniffwell.auth.tokens import revoke_token
from sniffwell.core.dependencies import AppDependencies, ClientIp, RequestSession

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code")
async def request_code(
    body: CodeRequest, dependencies: AppDependencies, client_ip: ClientIp
) -> CodeRequestResult:
    await sign_in_codes.send_code(dependencies, body.email, client_ip)
    return CodeRequestResult(
        expires_in_seconds=sign_in_codes.CODE_LIFETIME_MINUTES * 60,
        resend_after_seconds=sign_in_codes.RESEND_INTERVAL_SECONDS,
    )


@router.post("/auth/verify")
def verify_code(
    body: CodeVerification, session: RequestSession, dependencies: AppDependencies
) -> SignInResult:
    clock, settings = dependencies.clock, dependencies.settings
    sign_in_codes.consume_code(session, clock, settings, body.email, body.code)
    result = service.sign_in_user(session, clock, settings, body.email)
    session.commit()
    return result


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(token_id: TokenId, session: RequestSession) -> None:
    revoke_token(session, token_id)
    session.commit()
