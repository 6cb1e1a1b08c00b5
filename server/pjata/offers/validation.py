"""Offer rules that span fields. The app has the same rules, and `contracts/validation-cases.json` tests both."""

from datetime import datetime, timedelta

from pjata.core.clock import get_next_local_midnight
from pjata.core.errors import FieldError, FieldErrorCode
from pjata.core.validation import (
    check_any_language,
    check_both_languages,
    check_both_languages_or_neither,
)
from pjata.offers.models import Offer, OfferType
from pjata.offers.schemas import OfferCreate

MAX_LAST_MINUTE_DURATION = timedelta(hours=4)


def list_offer_draft_errors(offer: Offer | OfferCreate) -> list[FieldError]:
    return [*check_any_language("title", offer.title), *check_prices(offer), *check_time_window(offer)]


def list_offer_publish_errors(offer: Offer | OfferCreate, now: datetime) -> list[FieldError]:
    return [
        *check_both_languages("title", offer.title),
        *check_both_languages_or_neither("description", offer.description),
        *check_prices(offer),
        *(check_time_window(offer) or check_end_in_future(offer, now)),
    ]


def check_prices(offer: Offer | OfferCreate) -> list[FieldError]:
    if offer.original_price_lek is not None and offer.original_price_lek <= offer.offer_price_lek:
        return [FieldError(field="originalPriceLek", code=FieldErrorCode.NOT_ABOVE_OFFER_PRICE)]
    return []


def check_time_window(offer: Offer | OfferCreate) -> list[FieldError]:
    if offer.ends_at <= offer.starts_at:
        return [FieldError(field="endsAt", code=FieldErrorCode.NOT_AFTER_START)]
    if offer.type == OfferType.DAILY and offer.ends_at > get_next_local_midnight(offer.starts_at):
        return [FieldError(field="endsAt", code=FieldErrorCode.SPANS_MULTIPLE_DAYS)]
    if offer.type == OfferType.LAST_MINUTE and offer.ends_at - offer.starts_at > MAX_LAST_MINUTE_DURATION:
        return [FieldError(field="endsAt", code=FieldErrorCode.DURATION_TOO_LONG)]
    return []


def check_end_in_future(offer: Offer | OfferCreate, now: datetime) -> list[FieldError]:
    return [FieldError(field="endsAt", code=FieldErrorCode.IN_THE_PAST)] if offer.ends_at <= now else []
