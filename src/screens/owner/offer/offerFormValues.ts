import { evaluate as isDeepEqual } from "@tanstack/react-form";

import type { OwnedMenuItem } from "@/api/ownedMenu";
import type { OwnedOffer } from "@/api/ownedOffers";
import type { Schemas } from "@/api/types";
import { EMPTY_TEXT } from "@/utils/localizedText";
import { parsePrice } from "@/utils/parsePrice";
import type { Hours } from "@/utils/shifts";
import type { OfferFields, OfferInput } from "@/validation/offer";

import { DEFAULT_DURATIONS, resolveSchedule, restartSchedule, type Schedule } from "./schedule";

type NumberFieldName = "originalPriceLek" | "offerPriceLek" | "quantity";

/** The numbers are held as typed. */
export type OfferFormValues = Omit<OfferFields, NumberFieldName | keyof Schedule> &
  Record<NumberFieldName, string> &
  Schedule;

export interface OfferSource {
  /** A saved offer to edit. */
  offer?: OwnedOffer;
  /** An earlier offer to copy. */
  template?: OwnedOffer;
  /** The assistant's proposal. */
  draft?: Schemas["OfferDraftRead"];
  /** The chat message that holds `draft`. Publishing confirms it. */
  draftMessageId?: string;
  isDailyDish?: boolean;
}

const EMPTY_VALUES: OfferFormValues = {
  menuItemId: null,
  title: EMPTY_TEXT,
  description: EMPTY_TEXT,
  photoKey: null,
  type: "daily",
  originalPriceLek: "",
  offerPriceLek: "",
  startsAt: null,
  endsAt: DEFAULT_DURATIONS.daily,
  quantity: "",
  isDailyDish: false,
};

export function pickOfferFields(offer: OfferFields): OfferFields {
  return {
    menuItemId: offer.menuItemId,
    title: offer.title,
    description: offer.description,
    photoKey: offer.photoKey,
    type: offer.type,
    originalPriceLek: offer.originalPriceLek,
    offerPriceLek: offer.offerPriceLek,
    // In the format of `parseFormValues`, so that unchanged times compare equal.
    startsAt: new Date(offer.startsAt).toISOString(),
    endsAt: new Date(offer.endsAt).toISOString(),
    quantity: offer.quantity,
    isDailyDish: offer.isDailyDish,
  };
}

function buildFormValues(offer: OfferFields): OfferFormValues {
  return {
    ...pickOfferFields(offer),
    originalPriceLek: String(offer.originalPriceLek ?? ""),
    offerPriceLek: String(offer.offerPriceLek),
    quantity: String(offer.quantity ?? ""),
  };
}

export function buildTemplateValues(offer: OwnedOffer, now: Date): OfferFormValues {
  return { ...buildFormValues({ ...offer, quantity: offer.initialQuantity }), ...restartSchedule(offer, now) };
}

/** A draft whose start has passed starts now. It keeps its end unless that has passed too. */
function buildSavedOfferValues(offer: OwnedOffer, now: Date): OfferFormValues {
  if (offer.status !== "draft" || new Date(offer.startsAt) > now) return buildFormValues(offer);
  return new Date(offer.endsAt) > now ? { ...buildFormValues(offer), startsAt: null } : buildTemplateValues(offer, now);
}

function buildAssistantValues(payload: Schemas["OfferDraftPayload"], now: Date): OfferFormValues {
  return {
    ...buildFormValues({ ...EMPTY_VALUES, ...payload, startsAt: now.toISOString() }),
    startsAt: payload.startsAt,
    endsAt: payload.durationMinutes ?? payload.endsAt,
  };
}

export function buildInitialValues(
  { offer, template, draft, isDailyDish = false }: OfferSource,
  now: Date,
): OfferFormValues {
  if (offer) return buildSavedOfferValues(offer, now);
  if (template) return buildTemplateValues(template, now);
  return draft ? buildAssistantValues(draft.payload, now) : { ...EMPTY_VALUES, isDailyDish };
}

/** Links `item`, and drops the photo and the description that `values` inherited from an offer for another dish. */
export function linkMenuItem(
  values: OfferFormValues,
  item: OwnedMenuItem,
  inheritedValues: OfferFormValues | null,
): OfferFormValues {
  const isOtherDish = inheritedValues !== null && inheritedValues.menuItemId !== item.id;
  const isOutdated = (field: "photoKey" | "description"): boolean =>
    isOtherDish && isDeepEqual(values[field], inheritedValues[field]);
  return {
    ...values,
    menuItemId: item.id,
    title: item.name,
    originalPriceLek: String(item.priceLek),
    photoKey: isOutdated("photoKey") ? null : values.photoKey,
    description: isOutdated("description") ? EMPTY_TEXT : values.description,
  };
}

/** Returns null for blank `text`, and NaN for text that is not a whole number. */
export function parseQuantity(text: string): number | null {
  if (text.trim() === "") return null;
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function parseFormValues(values: OfferFormValues, hours: Hours, now: Date): OfferInput {
  const { start, end } = resolveSchedule(values, hours, now);
  return {
    ...values,
    originalPriceLek: parsePrice(values.originalPriceLek),
    offerPriceLek: parsePrice(values.offerPriceLek),
    startsAt: start.toISOString(),
    endsAt: end.toISOString(),
    quantity: parseQuantity(values.quantity),
  };
}
