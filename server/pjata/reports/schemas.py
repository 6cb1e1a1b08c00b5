from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from pjata.core.schemas import ApiModel
from pjata.core.text import Description
from pjata.reports.models import ReportReason, ReportTargetType


class ReportCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: Description = ""


class ReportRead(ApiModel):
    id: UUID
    created_at: datetime
