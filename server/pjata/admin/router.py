from fastapi import APIRouter, Depends

from pjata.admin import moderation_router, sign_in_router
from pjata.admin.dependencies import verify_csrf_token

router = APIRouter(include_in_schema=False, dependencies=[Depends(verify_csrf_token)])
router.include_router(sign_in_router.router)
router.include_router(moderation_router.router)
