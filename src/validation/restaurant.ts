import type { Coordinates } from "@/constants/geography";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { EMPTY_TEXT } from "@/utils/localizedText";

import { type FieldError, listFieldErrors, type SubmitAction } from "./listFieldErrors";
import { IsLocalizedDescription, IsRequiredText, Satisfies } from "./rules";

const MAX_ADDRESS_LENGTH = 200;

class RestaurantModel {
  @IsRequiredText(MAX_NAME_LENGTH) name = "";
  @IsRequiredText(MAX_ADDRESS_LENGTH) address = "";
  @IsLocalizedDescription() description = EMPTY_TEXT;

  @Satisfies<string[]>({ code: "required", isValid: (ids) => ids.length > 0 })
  categoryIds: string[] = [];

  @Satisfies({ code: "required", isValid: (coordinates) => coordinates !== null })
  coordinates: Coordinates | null = null;
}

/** The server alone checks the phone number and the hours. */
export function listRestaurantErrors(values: RestaurantModel, action: SubmitAction): FieldError[] {
  return listFieldErrors(RestaurantModel, values, action);
}
