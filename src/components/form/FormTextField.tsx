import type { ReactNode } from "react";

import { TextField, type TextFieldProps } from "@/components/ui/TextField";

import { useFieldContext, useFieldErrorMessage } from "./formContexts";

// No `maxLength`: it would silently truncate pasted text.
export type FormTextFieldProps = Omit<TextFieldProps, "value" | "onChangeText" | "maxLength">;

export function FormTextField(props: FormTextFieldProps): ReactNode {
  const field = useFieldContext<string>();
  const error = useFieldErrorMessage(field.name);
  return (
    <TextField
      value={field.state.value}
      onChangeText={field.handleChange}
      error={error}
      returnKeyType="done"
      {...props}
    />
  );
}
