from typing import Annotated

from fastapi import APIRouter, Query, Response

from pjata.core.dependencies import Context, Now, Session
from pjata.geo import pins, service
from pjata.geo.distance import Coordinates
from pjata.geo.schemas import GeocodeParams, GeocodeResult, MapPin, MapPinParams, ReverseGeocodeResult

router = APIRouter(tags=["geo"])


@router.get("/map-pins", response_model=list[MapPin])
async def list_map_pins(params: Annotated[MapPinParams, Query()], session: Session, now: Now) -> Response:
    return Response(await pins.fetch_map_pins_json(session, params, now), media_type="application/json")


@router.get("/geocode")
async def search_locations(params: Annotated[GeocodeParams, Query()], context: Context) -> list[GeocodeResult]:
    """Search localities and addresses, preferring addresses near `lat` and `lng`. Without `q`, list the main cities."""
    return await service.search_locations(context.integrations.geocoder, params)


@router.get("/geocode/reverse")
async def describe_location(point: Annotated[Coordinates, Query()], context: Context) -> ReverseGeocodeResult:
    return await service.describe_location(context.integrations.geocoder, point)
