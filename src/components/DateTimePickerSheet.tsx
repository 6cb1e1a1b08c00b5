import { startOfMinute } from "date-fns/startOfMinute";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useFormatters } from "@/hooks/useFormatters";
import type { DateTimePickerProps } from "@/services/dateTimePicker/types";

type DateTimePickerSheetProps = Pick<SheetProps, "isOpen" | "onClose" | "title"> &
  Pick<DateTimePickerProps, "mode" | "value" | "minimumDate" | "onConfirm">;

/** Picks a whole minute on the Tirane wall clock. Confirming calls `onConfirm` and then `onClose`. */
export function DateTimePickerSheet({
  title,
  value,
  onConfirm,
  onClose,
  ...pickerProps
}: DateTimePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { scheme } = useTheme();
  const { language } = useFormatters();
  const [pendingValue, setPendingValue] = useState<Date | null>(null);
  const selectedValue = pendingValue ?? value;

  function closePicker(): void {
    setPendingValue(null);
    onClose();
  }

  function confirmValue(confirmedValue: Date): void {
    onConfirm(startOfMinute(confirmedValue));
    closePicker();
  }

  return (
    <DateTimePicker
      {...pickerProps}
      label={title}
      value={selectedValue}
      language={language}
      scheme={scheme}
      onChange={setPendingValue}
      onConfirm={confirmValue}
      onCancel={closePicker}
      renderSheet={(inlinePicker) => (
        <Sheet isOpen={pickerProps.isOpen} onClose={closePicker} title={title} isContentDraggable={false}>
          {inlinePicker}
          <Button label={t("common.done")} onPress={() => confirmValue(selectedValue)} />
        </Sheet>
      )}
    />
  );
}
