import type { ReactNode } from "react";

import { radii, spacing } from "@/constants/layout";
import { typography } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { useFormatters } from "@/hooks/useFormatters";
import type { DateTimePickerProps } from "@/services/dateTimePicker/types";
import { formatClockTime, getDayOffset, resolveClockTime } from "@/utils/tiraneTime";

const DAY_COUNT = 60;

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.renderSheet(<BrowserSelects {...props} />);
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

// Selects, because a time input follows the browser's locale and may show a 12-hour clock.
function BrowserSelects({ label, mode, value, minimumDate = value, onChange }: DateTimePickerProps): ReactNode {
  const { formatDay } = useFormatters();
  const [hour = 0, minute = 0] = formatClockTime(value).split(":").map(Number);
  const parts = { day: getDayOffset(value, minimumDate), hour, minute };

  function renderSelect(name: keyof typeof parts, optionCount: number, formatOption = formatTwoDigits): ReactNode {
    return (
      <Select
        label={`${label}: ${name}`}
        options={Array.from({ length: optionCount }, (_, index) => formatOption(index))}
        selectedIndex={parts[name]}
        onChange={(index) => {
          const next = { ...parts, [name]: index };
          onChange(
            resolveClockTime(minimumDate, `${formatTwoDigits(next.hour)}:${formatTwoDigits(next.minute)}`, next.day),
          );
        }}
      />
    );
  }

  return (
    <div style={{ display: "flex", gap: spacing.sm }}>
      {mode === "datetime" &&
        renderSelect("day", DAY_COUNT, (day) => formatDay(resolveClockTime(minimumDate, "12:00", day)))}
      {renderSelect("hour", 24)}
      {renderSelect("minute", 60)}
    </div>
  );
}

interface SelectProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onChange: (index: number) => void;
}

function Select({ label, options, selectedIndex, onChange }: SelectProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <select
      aria-label={label}
      value={selectedIndex}
      onChange={(event) => onChange(event.target.selectedIndex)}
      style={{
        flexGrow: 1,
        padding: `${spacing.lg}px ${spacing.xs}px`,
        border: 0,
        borderRadius: radii.card,
        fontFamily: typography.heading.fontFamily,
        fontSize: typography.title.fontSize,
        textAlign: "center",
        appearance: "none",
        color: colors.text,
        background: colors.field,
        colorScheme: scheme,
      }}
    >
      {options.map((option, index) => (
        <option key={option} value={index}>
          {option}
        </option>
      ))}
    </select>
  );
}
