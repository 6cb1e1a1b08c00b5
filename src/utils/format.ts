// Written without Intl, because a phone may lack Albanian locale data.
import type { Language, LocalizedText } from "@/api/types";

const SEPARATORS = {
  sq: { thousands: ".", decimal: "," },
  en: { thousands: ",", decimal: "." },
};

// A no-break space keeps a number and its unit on one line.
const UNIT_SPACE = "\u00A0";

export function formatPrice(priceLek: number, language: Language): string {
  return `${String(priceLek).replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].thousands)}${UNIT_SPACE}L`;
}

export function formatDistance(distanceKm: number, language: Language): string {
  return `${distanceKm.toFixed(1).replace(".", SEPARATORS[language].decimal)}${UNIT_SPACE}km`;
}

export function formatDiscount(discountPercent: number): string {
  return `−${discountPercent}%`;
}

/** Returns the text in `language`, or in the other language when a draft lacks it. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] || text.sq || text.en;
}

/** Joins the parts that are present: "Piceri Vatra · Pizza". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
