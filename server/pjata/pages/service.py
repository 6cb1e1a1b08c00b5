from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pjata.auth.codes import verify_code
from pjata.auth.models import CodePurpose
from pjata.pages.forms import CodeForm
from pjata.users.deletion import request_account_deletion
from pjata.users.service import find_user_by_email


async def delete_account_by_code(session: AsyncSession, form: CodeForm, now: datetime) -> bool:
    """Return whether the address had an account. Only a caller with the correct code learns that."""
    await verify_code(session, form.email, form.code, CodePurpose.ACCOUNT_DELETION, now)
    user = await find_user_by_email(session, form.email)
    if user is not None:
        await request_account_deletion(session, user, now)
    return user is not None
