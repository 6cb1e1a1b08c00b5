import { createFormHook } from "@tanstack/react-form";

import { fieldContext, formContext } from "./formContexts";
import { FormTextField } from "./FormTextField";
import { LocalizedTextField } from "./LocalizedTextField";
import { PhotoField } from "./PhotoField";
import { PriceField } from "./PriceField";

/** Name each field as the API does, so that `useFormSubmission` can show the server's errors on it. */
export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField: FormTextField, PriceField, LocalizedTextField, PhotoField },
  formComponents: {},
});
