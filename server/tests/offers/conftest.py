from datetime import timedelta

import pytest

from tests.support.validation import VALIDATION_CASES

# The stored status, and the start in hours from now. The worker has not reached the "due" offers yet.
OFFER_PHASES = {
    "draft": ("draft", 0),
    "future_draft": ("draft", 1),
    "scheduled": ("scheduled", 1),
    "due_to_start": ("scheduled", 0),
    "active": ("active", -1),
    "due_to_end": ("active", -2),
    "expired": ("expired", -3),
    "withdrawn": ("withdrawn", -1),
}


@pytest.fixture
def offer_body(restaurant):
    return VALIDATION_CASES["offers"]["base"] | {"restaurantId": str(restaurant.id)}


@pytest.fixture
def create_offer_in_phase(create_offer, restaurant, clock):
    """Create a two-hour offer in one of `OFFER_PHASES`."""

    def create(phase, **overrides):
        status, start_hours = OFFER_PHASES[phase]
        starts_at = clock.get_time() + timedelta(hours=start_hours)
        return create_offer(restaurant, status=status, starts_at=starts_at, **overrides)

    return create


@pytest.fixture
async def phase_by_offer_id(create_offer_in_phase):
    return {str((await create_offer_in_phase(phase)).id): phase for phase in OFFER_PHASES}
