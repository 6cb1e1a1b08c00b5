"""HTML responses for the public pages and the back office."""

from datetime import timedelta

from fastapi import Request, Response
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, PrefixLoader, StrictUndefined

from pjata.core.errors import ApiError
from pjata.core.prices import format_price
from pjata.pages.localization import CATALOGS, LANGUAGE_COOKIE, format_time, format_time_range, get_language

LANGUAGE_COOKIE_LIFETIME = timedelta(days=365)
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

environment = Environment(
    loader=PrefixLoader({package: PackageLoader(f"pjata.{package}") for package in ("pages", "admin")}),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters |= {
    "format_price": format_price,
    "format_time": format_time,
    "format_time_range": format_time_range,
}


def render_page(request: Request, template_name: str, error: ApiError | None = None, **values: object) -> Response:
    language = get_language(request)
    html = environment.get_template(template_name).render(
        request=request,
        language=language,
        t=CATALOGS[language],
        contact_email=request.app.state.context.settings.contact_email,
        error=error,
        **values,
    )
    response = HTMLResponse(html, headers=PAGE_HEADERS)
    if error:
        response.status_code = error.status_code
        response.headers.update(error.headers)
    if "lang" in request.query_params:
        response.set_cookie(LANGUAGE_COOKIE, language, int(LANGUAGE_COOKIE_LIFETIME.total_seconds()), httponly=True)
    return response


def render_error_page(request: Request, error: ApiError) -> Response:
    return render_page(request, "pages/error.html", error)
