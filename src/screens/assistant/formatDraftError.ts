import type { ParseKeys } from "i18next";

import { i18n } from "@/i18n";
import { getFieldErrorMessage } from "@/i18n/errorMessages";
import { LANGUAGES } from "@/utils/localizedText";
import type { FieldError } from "@/validation/listFieldErrors";

const LABEL_KEYS: Partial<Record<string, ParseKeys>> = {
  title: "offerEditor.title",
  originalPriceLek: "offerEditor.originalPrice",
  offerPriceLek: "offerEditor.offerPrice",
  endsAt: "offerEditor.schedule.ends",
  quantity: "offerEditor.quantity.label",
  name: "menuEditor.item.name",
  description: "menuEditor.item.description",
  section: "menuEditor.section.name",
};

/** A card has no inputs, so the message names its field as the editor does. */
export function formatDraftError({ field, code }: FieldError): string {
  const [fieldName = ""] = field.split(".");
  const labelKey = LABEL_KEYS[fieldName];
  const missingLanguage = code === "required" && LANGUAGES.find((language) => field.endsWith(`.${language}`));
  const message = missingLanguage ? i18n.t(`form.languageRequired.${missingLanguage}`) : getFieldErrorMessage(code);
  return labelKey ? `${i18n.t(labelKey)}: ${message}` : message;
}
