import { createFormHookContexts } from "@tanstack/react-form";
import { createContext, use } from "react";

import { getFieldErrorMessage } from "@/i18n/errorMessages";
import type { FieldError } from "@/validation/listFieldErrors";

import type { FormStatus } from "./useFormSubmission";

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

export const FormStatusContext = createContext<FormStatus | null>(null);

export function useFormStatus(): FormStatus {
  const status = use(FormStatusContext);
  if (!status) throw new Error("useFormStatus requires an EditorScreen or a FormStatusContext provider");
  return status;
}

/** Returns the client and server errors on `fieldName` and on its subfields, such as `<fieldName>.sq`. */
export function useFieldErrors(fieldName: string): FieldError[] {
  return useFormStatus().errors.filter(({ field }) => field === fieldName || field.startsWith(`${fieldName}.`));
}

export function useFieldErrorMessage(fieldName: string): string | undefined {
  const [error] = useFieldErrors(fieldName);
  return error && getFieldErrorMessage(error.code);
}
