from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse

from pjata.auth.codes import send_code
from pjata.auth.dependencies import ClientIp
from pjata.auth.models import CodePurpose
from pjata.core.dependencies import Context, Now, Session
from pjata.core.errors import ApiError
from pjata.pages import service
from pjata.pages.forms import CodeForm, EmailForm, FormValues, validate_form
from pjata.pages.localization import get_language
from pjata.pages.rendering import render_page

router = APIRouter(default_response_class=HTMLResponse, include_in_schema=False)


@router.get("/privacy")
async def show_privacy_policy(request: Request) -> Response:
    return render_page(request, f"pages/privacy.{get_language(request)}.html")


@router.get("/terms")
async def show_terms(request: Request) -> Response:
    return render_page(request, f"pages/terms.{get_language(request)}.html")


@router.get("/contact")
async def show_contact_details(request: Request) -> Response:
    return render_page(request, "pages/contact.html")


@router.get("/delete-account")
async def show_deletion_form(request: Request) -> Response:
    return render_page(request, "pages/deletion_email.html", form={})


@router.post("/delete-account")
async def send_deletion_code(
    request: Request, form: FormValues, context: Context, session: Session, client_ip: ClientIp
) -> Response:
    try:
        email = validate_form(EmailForm, form).email
        await send_code(context, session, email, get_language(request), CodePurpose.ACCOUNT_DELETION, client_ip)
    except ApiError as error:
        return render_page(request, "pages/deletion_email.html", error, form=form)
    return render_page(request, "pages/deletion_code.html", form={"email": email})


@router.post("/delete-account/confirm")
async def confirm_deletion(request: Request, form: FormValues, session: Session, now: Now) -> Response:
    try:
        had_account = await service.delete_account_by_code(session, validate_form(CodeForm, form), now)
    except ApiError as error:
        return render_page(request, "pages/deletion_code.html", error, form=form)
    return render_page(request, "pages/deletion_result.html", had_account=had_account)
