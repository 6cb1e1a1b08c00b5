from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Response, status
from fastapi.responses import HTMLResponse, RedirectResponse

from pjata.admin import queries, service
from pjata.admin.dependencies import AdminEmail, Renderer, get_admin_email
from pjata.admin.models import ModerationActionType
from pjata.admin.restaurant_review import load_restaurant_review
from pjata.admin.schemas import PageNumber, RestaurantSearchParams, SuspensionForm
from pjata.core.dependencies import Now, Session
from pjata.core.errors import ConflictError, InvalidFieldsError
from pjata.pages.forms import FormValues, validate_form

router = APIRouter(default_response_class=HTMLResponse, dependencies=[Depends(get_admin_email)])

ReportIds = Annotated[list[UUID], Form()]


def redirect_with_notice(path: str, action_type: ModerationActionType) -> Response:
    return RedirectResponse(f"{path}?notice={action_type}", status.HTTP_303_SEE_OTHER)


@router.get("/admin")
async def show_report_queue(render: Renderer, session: Session, page: PageNumber = 1) -> Response:
    return render("queue.html", page=await queries.list_reported_restaurants(session, page))


@router.get("/admin/replies")
async def show_reported_replies(render: Renderer, session: Session, page: PageNumber = 1) -> Response:
    return render("replies.html", page=await queries.list_reported_replies(session, page))


@router.post("/admin/replies/dismiss")
async def dismiss_reply_reports(report_ids: ReportIds, admin_email: AdminEmail, session: Session, now: Now) -> Response:
    await service.dismiss_reports(session, admin_email, None, report_ids, now)
    return redirect_with_notice("/admin/replies", ModerationActionType.DISMISS)


@router.get("/admin/activity")
async def show_audit_log(render: Renderer, session: Session, page: PageNumber = 1) -> Response:
    return render("audit_log.html", page=await queries.list_actions(session, page))


@router.get("/admin/restaurants")
async def show_restaurant_search(
    params: Annotated[RestaurantSearchParams, Query()], render: Renderer, session: Session
) -> Response:
    return render("restaurants.html", params=params, page=await queries.search_restaurants(session, params))


@router.get("/admin/restaurants/{restaurant_id}")
async def show_restaurant_review(
    restaurant_id: UUID, render: Renderer, session: Session, now: Now, page: PageNumber = 1
) -> Response:
    return render("restaurant.html", form={}, review=await load_restaurant_review(session, restaurant_id, now, page))


@router.post("/admin/restaurants/{restaurant_id}/suspend")
async def suspend_restaurant(
    restaurant_id: UUID, form: FormValues, admin_email: AdminEmail, render: Renderer, session: Session, now: Now
) -> Response:
    try:
        reason = validate_form(SuspensionForm, form).reason
        await service.suspend_restaurant(session, admin_email, restaurant_id, reason, now)
    except (InvalidFieldsError, ConflictError) as error:
        review = await load_restaurant_review(session, restaurant_id, now)
        return render("restaurant.html", error, form=form, review=review)
    return redirect_with_notice(f"/admin/restaurants/{restaurant_id}", ModerationActionType.SUSPEND)


@router.post("/admin/restaurants/{restaurant_id}/reinstate")
async def reinstate_restaurant(restaurant_id: UUID, admin_email: AdminEmail, session: Session, now: Now) -> Response:
    await service.reinstate_restaurant(session, admin_email, restaurant_id, now)
    return redirect_with_notice(f"/admin/restaurants/{restaurant_id}", ModerationActionType.REINSTATE)


@router.post("/admin/restaurants/{restaurant_id}/dismiss")
async def dismiss_restaurant_reports(
    restaurant_id: UUID, report_ids: ReportIds, admin_email: AdminEmail, session: Session, now: Now
) -> Response:
    await service.dismiss_reports(session, admin_email, restaurant_id, report_ids, now)
    return redirect_with_notice(f"/admin/restaurants/{restaurant_id}", ModerationActionType.DISMISS)
