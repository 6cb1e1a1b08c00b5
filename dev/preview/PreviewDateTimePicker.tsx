import { formatInTimeZone, fromZonedTime } from "date-fns-tz";
import type { ReactNode } from "react";

import { radii, spacing } from "@/constants/layout";
import { typography } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import type { DateTimePickerProps } from "@/services/dateTimePicker/types";
import { formatClockTime, TIME_ZONE } from "@/utils/tiraneTime";

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.renderSheet(<BrowserInputs {...props} />);
}

function formatIsoDate(instant: Date): string {
  return formatInTimeZone(instant, TIME_ZONE, "yyyy-MM-dd");
}

function BrowserInputs({ label, mode, value, minimumDate, scheme, onChange }: DateTimePickerProps): ReactNode {
  const { colors } = useTheme();
  const date = formatIsoDate(value);
  const clockTime = formatClockTime(value);
  const inputStyle = {
    padding: spacing.lg,
    border: 0,
    borderRadius: radii.card,
    fontFamily: typography.heading.fontFamily,
    color: colors.text,
    background: colors.field,
    colorScheme: scheme,
  };

  function reportChange(nextDate: string, nextClockTime: string): void {
    const nextValue = fromZonedTime(`${nextDate}T${nextClockTime}`, TIME_ZONE);
    // An incomplete input has an empty value.
    if (nextDate && nextClockTime && !Number.isNaN(nextValue.getTime())) onChange(nextValue);
  }

  return (
    <>
      {mode === "datetime" && (
        <input
          type="date"
          aria-label={label}
          defaultValue={date}
          min={minimumDate && formatIsoDate(minimumDate)}
          onChange={(event) => reportChange(event.target.value, clockTime)}
          style={{ ...inputStyle, fontSize: typography.heading.fontSize }}
        />
      )}
      <input
        type="time"
        aria-label={label}
        defaultValue={clockTime}
        onChange={(event) => reportChange(date, event.target.value)}
        style={{ ...inputStyle, fontSize: typography.display.fontSize }}
      />
    </>
  );
}
