import { ApiError, hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { getErrorMessage, getFieldErrorMessage } from "@/i18n/errorMessages";

interface Failure {
  message: string;
  /** Set when the server refused the input itself. */
  fieldErrorCode?: Schemas["FieldErrorCode"];
  /** Whether the same input can succeed if it is sent again now. */
  isRetryable: boolean;
}

export function describeFailure(error: Error): Failure {
  // Each sign-in step has a single field.
  const fieldErrorCode = error instanceof ApiError ? error.fieldErrors[0]?.code : undefined;
  if (fieldErrorCode) return { message: getFieldErrorMessage(fieldErrorCode), fieldErrorCode, isRetryable: false };
  return { message: getErrorMessage(error), isRetryable: !hasErrorCode(error, "rate_limited") };
}
