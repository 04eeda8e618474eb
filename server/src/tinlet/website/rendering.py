from http import HTTPStatus
from pathlib import Path

from fastapi import Request, Response
from fastapi.templating import Jinja2Templates

from tinlet.countries import NAME_BY_COUNTRY_CODE

STATIC_DIRECTORY = Path(__file__).with_name("static")
TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")
TEMPLATE_GLOBALS = {"country_names": NAME_BY_COUNTRY_CODE}

SECURITY_HEADERS = {
    # The pages run no script.
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

templates = Jinja2Templates(TEMPLATE_DIRECTORY)
templates.env.globals.update(TEMPLATE_GLOBALS)


def render_page(
    request: Request, template_name: str, *, status_code: int = HTTPStatus.OK, **variables: object
) -> Response:
    return templates.TemplateResponse(
        request,
        template_name,
        {"status_code": status_code, **variables},
        status_code=status_code,
        headers=SECURITY_HEADERS,
    )
