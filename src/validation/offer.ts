// The server has the same rules, and `contracts/validation-cases.json` tests both.
import { addMinutes } from "date-fns/addMinutes";
import { isAfter } from "date-fns/isAfter";

import type { Schemas } from "@/api/types";
import { EMPTY_TEXT } from "@/utils/localizedText";
import { resolveClockTime } from "@/utils/tiraneTime";

import { type FieldError, listFieldErrors, type SubmitAction } from "./listFieldErrors";
import { IsLocalizedDescription, IsLocalizedName, IsPrice, Satisfies } from "./rules";

export const MAX_LAST_MINUTE_DURATION_MINUTES = 4 * 60;
export const MAX_QUANTITY = 9999;

export type OfferFields = Required<Schemas["OfferUpdate"]>;
/** Unvalidated fields: a blank number is null, and an unreadable one is NaN. */
export type OfferInput = Omit<OfferFields, "offerPriceLek"> & { offerPriceLek: number | null };
type TimeWindow = Pick<OfferFields, "type" | "startsAt" | "endsAt">;

class OfferContentModel {
  @IsLocalizedName() title = EMPTY_TEXT;

  @IsLocalizedDescription() description = EMPTY_TEXT;

  @Satisfies<number | null, OfferInput>({
    code: "not_above_offer_price",
    isValid: (price, { offerPriceLek }) => price === null || !offerPriceLek || price > offerPriceLek,
  })
  @IsPrice({ isOptional: true })
  originalPriceLek: number | null = null;

  @IsPrice() offerPriceLek: number | null = null;

  @Satisfies<number | null>(
    { code: "invalid", isValid: (quantity) => quantity === null || Number.isInteger(quantity) },
    { code: "too_small", isValid: (quantity) => quantity === null || quantity > 0 },
    { code: "too_large", isValid: (quantity) => quantity === null || quantity <= MAX_QUANTITY },
  )
  quantity: number | null = null;
}

class TimeWindowModel {
  @Satisfies<string, TimeWindow & { now: Date }>(
    { code: "not_after_start", isValid: (endsAt, { startsAt }) => isAfter(endsAt, startsAt) },
    {
      code: "spans_multiple_days",
      isValid: (endsAt, { type, startsAt }) =>
        type !== "daily" || !isAfter(endsAt, resolveClockTime(startsAt, "24:00")),
    },
    {
      code: "duration_too_long",
      isValid: (endsAt, { type, startsAt }) =>
        type !== "last_minute" || !isAfter(endsAt, addMinutes(startsAt, MAX_LAST_MINUTE_DURATION_MINUTES)),
    },
    { code: "in_the_past", action: "publish", isValid: (endsAt, { now }) => isAfter(endsAt, now) },
  )
  endsAt = "";
}

export function listTimeWindowErrors(timeWindow: TimeWindow, action: SubmitAction, now: Date): FieldError[] {
  return listFieldErrors(TimeWindowModel, { ...timeWindow, now }, action);
}

export function listOfferErrors(offer: OfferInput, action: SubmitAction, now: Date): FieldError[] {
  return [...listFieldErrors(OfferContentModel, offer, action), ...listTimeWindowErrors(offer, action, now)];
}

/** Returns null unless both prices are set and the original one is higher. */
export function calculateDiscountPercent({
  originalPriceLek,
  offerPriceLek,
}: Pick<OfferInput, "originalPriceLek" | "offerPriceLek">): number | null {
  if (!originalPriceLek || !offerPriceLek || originalPriceLek <= offerPriceLek) return null;
  // Half-up in integer arithmetic, because 230 / 400 * 100 is 57.49999999999999.
  return Math.floor((200 * (originalPriceLek - offerPriceLek) + originalPriceLek) / (2 * originalPriceLek));
}
