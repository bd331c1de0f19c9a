from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from sniffwell.core.settings import ApiSettings

_SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    # The deletion pages contain an email address.
    "Cache-Control": "no-store",
}

_TEMPLATES = Environment(
    loader=PackageLoader("sniffwell.public_pages"), autoescape=True, undefined=StrictUndefined
)


def render_page(
    settings: ApiSettings,
    template_name: str,
    status_code: HTTPStatus = HTTPStatus.OK,
    **context: object,
) -> HTMLResponse:
    template = _TEMPLATES.get_template(template_name)
    html = template.render(context, support_email=settings.support_email)
    return HTMLResponse(html, status_code, _SECURITY_HEADERS)
