import { MAX_NAME_LENGTH } from "@/constants/limits";

import { type FieldError, listFieldErrors } from "./listFieldErrors";
import { IsPrice, IsRequiredText } from "./rules";

class ScanItemModel {
  @IsRequiredText(MAX_NAME_LENGTH) name = "";
  @IsPrice() priceLek: number | null = null;
}

export function listScanItemErrors(values: { name: string; priceLek: string }): FieldError[] {
  return listFieldErrors(ScanItemModel, values, "draft");
}
