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
