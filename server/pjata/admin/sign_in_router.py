from fastapi import APIRouter, BackgroundTasks, Request, Response, status
from fastapi.responses import HTMLResponse, RedirectResponse

from pjata.admin import sessions
from pjata.admin.dependencies import SESSION_COOKIE, SIGN_IN_PATH, render_admin_page, set_secure_cookie
from pjata.auth.dependencies import ClientIp
from pjata.core.dependencies import Context, Now, Session
from pjata.core.errors import ApiError
from pjata.core.rate_limits import consume_rate_limit
from pjata.pages.forms import CodeForm, EmailForm, FormValues, validate_form
from pjata.pages.localization import get_language

router = APIRouter(default_response_class=HTMLResponse)


@router.get("/admin/sign-in")
async def show_sign_in_form(request: Request) -> Response:
    return render_admin_page(request, "sign_in_email.html", form={})


@router.post("/admin/sign-in")
async def send_sign_in_code(
    request: Request,
    form: FormValues,
    background_tasks: BackgroundTasks,
    context: Context,
    session: Session,
    client_ip: ClientIp,
    now: Now,
) -> Response:
    try:
        email = validate_form(EmailForm, form).email
        await consume_rate_limit(session, sessions.CODE_REQUEST_LIMIT, f"{email} {client_ip}", now)
    except ApiError as error:
        return render_admin_page(request, "sign_in_email.html", error, form=form)
    background_tasks.add_task(sessions.send_code_if_admin, context, email, get_language(request), client_ip)
    return render_admin_page(request, "sign_in_code.html", form={"email": email})


@router.post("/admin/sessions")
async def sign_in_admin(request: Request, form: FormValues, session: Session, now: Now) -> Response:
    try:
        token = await sessions.create_session(session, validate_form(CodeForm, form), now)
    except ApiError as error:
        return render_admin_page(request, "sign_in_code.html", error, form=form)
    response = RedirectResponse("/admin", status.HTTP_303_SEE_OTHER)
    set_secure_cookie(response, SESSION_COOKIE, token)
    return response


@router.post("/admin/sign-out")
async def sign_out_admin(request: Request, session: Session) -> Response:
    await sessions.delete_session(session, request.cookies.get(SESSION_COOKIE, ""))
    response = RedirectResponse(SIGN_IN_PATH, status.HTTP_303_SEE_OTHER)
    response.delete_cookie(SESSION_COOKIE, secure=True)
    return response
