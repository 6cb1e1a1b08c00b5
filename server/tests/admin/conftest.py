import pytest

from pjata.admin.dependencies import CSRF_COOKIE
from pjata.reports.models import Report, ReportReason, ReportTargetType


@pytest.fixture
def admin_email(settings):
    settings.admin_emails = frozenset({"admin@example.com"})
    return "admin@example.com"


@pytest.fixture
async def browser(build_client):
    """A client that has loaded the sign-in page in English, and so holds the CSRF and language cookies."""
    client = build_client()
    await client.get("/admin/sign-in?lang=en")
    return client


@pytest.fixture
def submit_form(browser):
    async def submit(path, **fields):
        return await browser.post(path, data={"csrf_token": browser.cookies[CSRF_COOKIE], **fields})

    return submit


@pytest.fixture
async def admin_code(admin_email, submit_form, integrations):
    await submit_form("/admin/sign-in", email=admin_email)
    return integrations.mailer.list_emails(admin_email)[0].subject[-6:]


@pytest.fixture
async def admin_browser(browser, submit_form, admin_email, admin_code):
    await submit_form("/admin/sessions", email=admin_email, code=admin_code)
    return browser


@pytest.fixture
def create_report(insert_row, diner, clock):
    async def create(restaurant=None, **overrides):
        values = {
            "reporter_id": diner.id,
            "target_type": ReportTargetType.RESTAURANT if restaurant else ReportTargetType.CHAT_MESSAGE,
            "restaurant_id": restaurant and restaurant.id,
            "reason": ReportReason.INACCURATE,
            "created_at": clock.get_time(),
        }
        return await insert_row(Report(**values | overrides))

    return create
