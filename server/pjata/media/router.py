from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from pjata.auth.dependencies import CurrentOwner
from pjata.core.body_limits import MAX_UPLOAD_BODY_BYTES
from pjata.core.dependencies import Context, Now, Session
from pjata.media import service
from pjata.media.schemas import MediaKey, MediaRead, MediaSize

router = APIRouter(tags=["media"])

# A key's content never changes.
CACHE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}


@router.post("/media", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_media(
    file: UploadFile, owner: CurrentOwner, context: Context, session: Session, now: Now
) -> MediaRead:
    key = await service.store_upload(session, context.settings, owner, file.file, now)
    return MediaRead(key=key, url=f"/media/{key}/{MediaSize.FULL}")


@router.get("/media/{key}/{size}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}})
async def get_media(key: MediaKey, size: MediaSize, context: Context) -> FileResponse:
    return FileResponse(service.find_public_image(context.settings, key, size), headers=CACHE_HEADERS)
