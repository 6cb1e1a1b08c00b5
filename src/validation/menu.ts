import type { LocalizedText } from "@/api/types";
import { EMPTY_TEXT } from "@/utils/localizedText";

import { type FieldError, listFieldErrors, type SubmitAction } from "./listFieldErrors";
import { IsLocalizedDescription, IsLocalizedName, IsPrice } from "./rules";

class MenuSectionModel {
  @IsLocalizedName() name = EMPTY_TEXT;
}

class MenuItemModel {
  @IsLocalizedName() name = EMPTY_TEXT;
  @IsLocalizedDescription() description = EMPTY_TEXT;
  @IsPrice() priceLek: number | null = null;
}

export function listMenuSectionErrors(values: { name: LocalizedText }, action: SubmitAction): FieldError[] {
  return listFieldErrors(MenuSectionModel, values, action);
}

/** The server has the same rules, and `contracts/validation-cases.json` tests both. */
export function listMenuItemErrors(
  values: { name: LocalizedText; description?: LocalizedText; priceLek: string | number | null },
  action: SubmitAction,
): FieldError[] {
  return listFieldErrors(MenuItemModel, values, action);
}

/** An item needs a section, and publishing it also publishes that section's name. */
export function listSectionChoiceErrors(
  section: { name: LocalizedText } | undefined,
  action: SubmitAction,
): FieldError[] {
  if (!section) return [{ field: "sectionId", code: "required" }];
  return listMenuSectionErrors(section, action).length > 0 ? [{ field: "sectionId", code: "invalid" }] : [];
}
