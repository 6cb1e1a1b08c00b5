const CURRENCY_PATTERN = /^(?:all|lek[eë]?|l)\s*|\s*(?:all|lek[eë]?|l)\.?$/g;
// A separator must repeat and precede exactly three digits, so that "2,4" is never read as 24.
const AMOUNT_PATTERN = /^(?:\d+|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*)$/;

/** Reads whole lek as people type them. Returns null for blank `text`, and NaN for text that is not such a price. */
export function parsePrice(text: string): number | null {
  const normalizedText = text.normalize("NFC").trim().toLowerCase();
  if (normalizedText === "") return null;
  const amount = normalizedText.replace(CURRENCY_PATTERN, "");
  return AMOUNT_PATTERN.test(amount) ? Number(amount.replace(/\D/g, "")) : NaN;
}
