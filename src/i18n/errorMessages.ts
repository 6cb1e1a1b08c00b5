import { ApiError } from "@/api/errors";
import type { Schemas } from "@/api/types";

import { i18n } from ".";

export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.request.${error instanceof ApiError ? error.code : "internal_error"}`);
}

export function getFieldErrorMessage(code: Schemas["FieldErrorCode"]): string {
  return i18n.t(`errors.field.${code}`);
}
