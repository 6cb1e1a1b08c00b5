import { type AnyFormApi, evaluate as isDeepEqual, useSelector } from "@tanstack/react-form";
import { useState } from "react";
import { Keyboard } from "react-native";

import { ApiError } from "@/api/errors";
import { showErrorToast } from "@/stores/toastStore";
import { pickChangedFields } from "@/utils/pickChangedFields";
import type { FieldError, SubmitAction } from "@/validation/listFieldErrors";

export interface FormStatus {
  /** Empty until the first submit. From then on, client errors follow every change. */
  errors: FieldError[];
  failedSubmitCount: number;
  /** Makes `submit` wait for `upload`, and stop if it resolves to false. Null means that no upload is unfinished. */
  trackUpload: (upload: Promise<boolean> | null) => void;
}

export interface FormSubmission<Values> extends FormStatus {
  values: Values;
  hasChanges: boolean;
  pendingAction: SubmitAction | null;
  /** Validates, waits for the photo upload and calls `save`. Shows what `save` throws in a toast and on its fields. */
  submit: (action: SubmitAction, save: (values: Values) => Promise<void>) => void;
}

function getRootFieldName({ field }: FieldError): string {
  return field.replace(/\..*/, "");
}

export function useFormSubmission<Values extends object>(
  form: { store: AnyFormApi["store"]; state: { values: Values } },
  listErrors: (values: NoInfer<Values>, action: SubmitAction) => FieldError[],
): FormSubmission<Values> {
  const values: Values = useSelector(form.store, (state) => state.values);
  const [initialValues] = useState(values);
  const [lastAction, setLastAction] = useState<SubmitAction | null>(null);
  const [isPending, setIsPending] = useState(false);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const [rejection, setRejection] = useState<{ values: Values; errors: FieldError[] }>({ values, errors: [] });
  const [upload, trackUpload] = useState<Promise<boolean> | null>(null);

  async function validateAndSave(action: SubmitAction, save: (values: Values) => Promise<void>): Promise<boolean> {
    const isValid = (): boolean => listErrors(form.store.state.values, action).length === 0;
    if (!isValid()) return false;
    if (upload) {
      const isUploaded = await upload;
      // The user can edit the form while the upload finishes.
      if (!isUploaded || !isValid()) return false;
    }
    const submittedValues: Values = form.store.state.values;
    try {
      await save(submittedValues);
      return true;
    } catch (error) {
      setRejection({ values: submittedValues, errors: error instanceof ApiError ? error.fieldErrors : [] });
      // Also for field errors, because the server can name a field that has no input.
      showErrorToast(error);
      return false;
    }
  }

  async function submit(action: SubmitAction, save: (values: Values) => Promise<void>): Promise<void> {
    if (isPending) return;
    Keyboard.dismiss();
    setLastAction(action);
    setRejection({ values, errors: [] });
    setIsPending(true);
    const isSaved = await validateAndSave(action, save);
    setIsPending(false);
    if (!isSaved) setFailedSubmitCount((count) => count + 1);
  }

  const editedFields = pickChangedFields(rejection.values, values);
  const serverErrors = rejection.errors.filter((error) => !(getRootFieldName(error) in editedFields));

  return {
    values,
    hasChanges: upload !== null || !isDeepEqual(initialValues, values),
    errors: lastAction ? [...listErrors(values, lastAction), ...serverErrors] : [],
    failedSubmitCount,
    pendingAction: isPending ? lastAction : null,
    submit,
    trackUpload,
  };
}
