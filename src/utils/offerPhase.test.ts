import { addMinutesToNow, buildOffer, NOW } from "@/testing/factories";

import { getOfferPhase } from "./offerPhase";

it.each([
  [{ status: "active" }, "active"],
  [{ status: "active", startsAt: addMinutesToNow(0.01) }, "active"],
  [{ status: "active", endsAt: addMinutesToNow(0) }, "ended"],
  [{ status: "scheduled", startsAt: addMinutesToNow(1) }, "upcoming"],
  [{ status: "scheduled", startsAt: addMinutesToNow(0) }, "active"],
  [{ status: "withdrawn", startsAt: addMinutesToNow(1) }, "ended"],
  [{ status: "expired", quantity: 2 }, "ended"],
  [{ status: "expired", quantity: 0 }, "soldOut"],
])("returns for %j the phase %s", (overrides, expected) => {
  expect(getOfferPhase(buildOffer(overrides), NOW)).toBe(expected);
});
