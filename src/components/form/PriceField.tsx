import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";

import { FormTextField, type FormTextFieldProps } from "./FormTextField";

/** Holds the text as typed, which `parsePrice` reads. `trailing` replaces the currency. */
export function PriceField({ trailing, ...props }: FormTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const currency = (
    <Text variant="caption" color="textMuted">
      {t("form.currency")}
    </Text>
  );
  return <FormTextField inputMode="numeric" autoComplete="off" trailing={trailing || currency} {...props} />;
}
