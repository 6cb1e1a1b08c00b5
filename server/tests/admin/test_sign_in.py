from uuid import UUID

import pytest
from structlog.testing import capture_logs

from pjata.admin import moderation_router, sign_in_router
from pjata.admin.dependencies import CSRF_COOKIE, SESSION_COOKIE
from pjata.auth.tokens import create_access_token
from pjata.integrations.mailer import MailerError


def list_requests(router):
    return [(*route.methods, route.path.format(restaurant_id=UUID(int=1))) for route in router.routes]


MODERATION_REQUESTS = list_requests(moderation_router.router)
FORM_PATHS = [path for method, path in MODERATION_REQUESTS + list_requests(sign_in_router.router) if method == "POST"]


async def test_correct_code_opens_back_office(browser, submit_form, admin_code):
    await submit_form("/admin/sessions", email=" Admin@Example.COM ", code=f"{admin_code[:3]} {admin_code[3:]}")

    assert (await browser.get("/admin")).status_code == 200


async def test_session_cookie_is_secure_and_http_only(submit_form, admin_email, admin_code):
    response = await submit_form("/admin/sessions", email=admin_email, code=admin_code)

    assert {"Secure", "HttpOnly", "SameSite=lax"} <= set(response.headers["set-cookie"].split("; "))


async def test_other_address_gets_no_email(submit_form, admin_email, integrations):
    await submit_form("/admin/sign-in", email="other@example.com")

    assert integrations.mailer.list_emails("other@example.com") == []


@pytest.mark.parametrize("path", ["/admin/sign-in", "/admin/sessions"])
async def test_response_does_not_reveal_admin_address(submit_form, admin_email, admin_code, path):
    incorrect_code = str((int(admin_code) + 1) % 1_000_000).zfill(6)

    admin_response = await submit_form(path, email=admin_email, code=incorrect_code)
    other_response = await submit_form(path, email="other@example.com", code=incorrect_code)

    assert admin_response.text == other_response.text.replace("other@example.com", admin_email)


async def test_sixth_code_request_is_rate_limited_for_any_address(submit_form):
    responses = [await submit_form("/admin/sign-in", email="other@example.com") for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


async def test_mail_failure_is_logged(submit_form, admin_email, integrations):
    async def refuse_email(_email):
        raise MailerError("Connection refused")

    integrations.mailer.send_email = refuse_email

    with capture_logs() as logs:
        await submit_form("/admin/sign-in", email=admin_email)

    assert "admin_code_not_sent" in [entry["event"] for entry in logs]


async def test_app_sign_in_code_is_refused(browser, submit_form, admin_email, integrations):
    await browser.post("/auth/codes", json={"email": admin_email, "language": "en"})
    code = integrations.mailer.list_emails(admin_email)[0].subject[-6:]

    response = await submit_form("/admin/sessions", email=admin_email, code=code)

    assert response.status_code == 422


@pytest.mark.parametrize(("header", "prefix"), [("Authorization", "Bearer "), ("Cookie", f"{SESSION_COOKIE}=")])
async def test_app_token_of_admin_is_refused(guest_client, create_user, admin_email, settings, clock, header, prefix):
    user = await create_user(email=admin_email)
    token = create_access_token(settings, user.auth_id, clock.get_time())

    response = await guest_client.get("/admin", headers={header: prefix + token})

    assert response.headers["location"] == "/admin/sign-in"


@pytest.mark.parametrize(("method", "path"), MODERATION_REQUESTS)
async def test_route_without_session_redirects_to_sign_in(browser, method, path):
    response = await browser.request(method, path, data={"csrf_token": browser.cookies[CSRF_COOKIE]})

    assert (response.status_code, response.headers["location"]) == (303, "/admin/sign-in")


@pytest.mark.parametrize("path", FORM_PATHS)
async def test_form_with_incorrect_csrf_token_is_refused(admin_browser, path):
    response = await admin_browser.post(path, data={"csrf_token": "tjetër"})

    assert response.status_code == 403


async def test_form_with_neither_csrf_token_nor_cookie_is_refused(guest_client):
    response = await guest_client.post("/admin/sign-in", data={"email": "admin@example.com"})

    assert response.status_code == 403


async def test_session_expires_after_12_hours(admin_browser, clock):
    clock.advance_time(hours=12)

    assert (await admin_browser.get("/admin")).status_code == 303


async def test_removal_from_admin_emails_ends_session(admin_browser, settings):
    settings.admin_emails = frozenset()

    assert (await admin_browser.get("/admin")).status_code == 303


async def test_sign_out_revokes_session_token(admin_browser, guest_client, submit_form):
    token = admin_browser.cookies[SESSION_COOKIE]

    await submit_form("/admin/sign-out")

    assert (await guest_client.get("/admin", headers={"Cookie": f"{SESSION_COOKIE}={token}"})).status_code == 303
