import { createFormHookContexts } from "@tanstack/react-form";
import { createContext, use } from "react";

import { getFieldErrorMessage } from "@/i18n/errorMessages";

import type { FormStatus } from "./useFormSubmission";

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

export const FormStatusContext = createContext<FormStatus | null>(null);

export function useFormStatus(): FormStatus {
  const status = use(FormStatusContext);
  if (!status) throw new Error("useFormStatus requires an EditorScreen or a FormStatusContext provider");
  return status;
}

/** Returns the message of the client or server error on `fieldName`. */
export function useFieldErrorMessage(fieldName: string): string | undefined {
  const error = useFormStatus().errors.find(({ field }) => field === fieldName);
  return error && getFieldErrorMessage(error.code);
}
