"""The back office's cookies, and the route dependencies that check them."""

import secrets
from collections.abc import Callable
from functools import partial
from typing import Annotated

from fastapi import Depends, HTTPException, Request, Response, status

from pjata.admin import queries, sessions
from pjata.core.dependencies import Context, Now, Session
from pjata.core.errors import ApiError, ForbiddenError
from pjata.pages.forms import FormValues
from pjata.pages.rendering import render_page

# With the __Host- prefix, neither a subdomain nor a plain HTTP response can set these cookies.
SESSION_COOKIE = "__Host-admin_session"
CSRF_COOKIE = "__Host-csrf_token"
SIGN_IN_PATH = "/admin/sign-in"


def set_secure_cookie(response: Response, name: str, value: str) -> None:
    response.set_cookie(name, value, secure=True, httponly=True, samesite="lax")


def render_admin_page(
    request: Request, template_name: str, error: ApiError | None = None, **values: object
) -> Response:
    csrf_token = request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()
    response = render_page(request, f"admin/{template_name}", error, csrf_token=csrf_token, **values)
    if csrf_token != request.cookies.get(CSRF_COOKIE):
        set_secure_cookie(response, CSRF_COOKIE, csrf_token)
    return response


async def verify_csrf_token(request: Request, form: FormValues) -> None:
    if request.method != "POST":
        return
    cookie_token = request.cookies.get(CSRF_COOKIE, "")
    if not cookie_token or not secrets.compare_digest(cookie_token.encode(), form.get("csrf_token", "").encode()):
        raise ForbiddenError("The csrf_token field does not match the cookie")


async def get_admin_email(request: Request, context: Context, session: Session, now: Now) -> str:
    email = await sessions.find_admin_email(session, context.settings, request.cookies.get(SESSION_COOKIE, ""), now)
    if email is None:
        raise HTTPException(status.HTTP_303_SEE_OTHER, headers={"Location": SIGN_IN_PATH})
    return email


AdminEmail = Annotated[str, Depends(get_admin_email)]


async def build_renderer(request: Request, admin_email: AdminEmail, session: Session) -> Callable[..., Response]:
    """Bind the values that the navigation of every signed-in page shows."""
    open_report_counts = await queries.count_open_reports(session)
    return partial(render_admin_page, request, admin_email=admin_email, open_report_counts=open_report_counts)


Renderer = Annotated[Callable[..., Response], Depends(build_renderer)]
