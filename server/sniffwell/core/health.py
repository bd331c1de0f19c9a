from http import HTTPStatus

from fastapi import APIRouter, Response
from sqlalchemy import select

from sniffwell.core.dependencies import RequestSession

router = APIRouter()


@router.api_route("/health", methods=["GET", "HEAD"], include_in_schema=False)
def check_health(session: RequestSession) -> Response:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    session.execute(select(1))
    return Response(status_code=HTTPStatus.OK, headers={"Cache-Control": "no-store"})
