import { type AnyFormApi, evaluate as isDeepEqual, useSelector } from "@tanstack/react-form";
import { useEffect, useRef, useState } from "react";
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
  /** Validates, waits for the photo upload and calls `save`. Shows what `save` throws on its fields or in a toast. */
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
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  async function validateAndSave(action: SubmitAction, save: (values: Values) => Promise<void>): Promise<boolean> {
    const isValid = (): boolean => listErrors(form.store.state.values, action).length === 0;
    if (!isValid()) return false;
    // The user can edit or discard the form while the upload finishes.
    if (upload && !((await upload) && isMountedRef.current && isValid())) return false;
    const submittedValues: Values = form.store.state.values;
    try {
      await save(submittedValues);
      return true;
    } catch (error) {
      const errors = error instanceof ApiError ? error.fieldErrors : [];
      setRejection({ values: submittedValues, errors });
      if (!errors.some((fieldError) => getRootFieldName(fieldError) in submittedValues)) showErrorToast(error);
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
