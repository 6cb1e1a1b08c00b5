import type { ComponentProps, ReactNode } from "react";

import { FormScreen } from "@/components/layout/FormScreen";

import { FormStatusContext } from "./formContexts";
import type { FormStatus } from "./useFormSubmission";

interface EditorScreenProps extends Omit<ComponentProps<typeof FormScreen>, "failedSubmitCount"> {
  submission: FormStatus;
}

/** A `FormScreen` whose fields show the errors of `submission`. */
export function EditorScreen({ submission, ...props }: EditorScreenProps): ReactNode {
  return (
    <FormStatusContext value={submission}>
      <FormScreen failedSubmitCount={submission.failedSubmitCount} {...props} />
    </FormStatusContext>
  );
}
