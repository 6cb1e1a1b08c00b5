from fastapi import APIRouter

from pjata.auth.dependencies import CurrentUser
from pjata.core.dependencies import Now, Session
from pjata.reports import service
from pjata.reports.schemas import ReportCreate, ReportRead

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201)
async def create_report(body: ReportCreate, user: CurrentUser, session: Session, now: Now) -> ReportRead:
    return await service.create_report(session, user, body, now)
