import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DateTimePickerSheet } from "@/components/DateTimePickerSheet";
import { useFormStatus } from "@/components/form/formContexts";
import { Field } from "@/components/ui/Field";
import { PickerField } from "@/components/ui/PickerField";
import { TextLink } from "@/components/ui/TextLink";
import { spacing } from "@/constants/layout";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { getFieldErrorMessage } from "@/i18n/errorMessages";
import { getCurrentTime } from "@/utils/clock";
import type { Hours } from "@/utils/shifts";
import { formatClockTime, resolveClockTime } from "@/utils/tiraneTime";
import { listTimeWindowErrors } from "@/validation/offer";

import { findClosingTime, isClosedAt } from "./closingTime";
import { DurationChips } from "./DurationChips";
import { listDurationOptions, moveEnd, resolveEndClockTime, resolveSchedule, type Schedule } from "./schedule";

const TICK_INTERVAL_MS = 15_000;

interface ScheduleFieldsProps {
  schedule: Schedule;
  hours: Hours;
  onChange: (changes: Partial<Schedule>) => void;
}

export function ScheduleFields({ schedule, hours, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { errors } = useFormStatus();
  const now = useCurrentTime(TICK_INTERVAL_MS);
  const [openPicker, setOpenPicker] = useState<"start" | "end" | null>(null);

  const { start, end } = resolveSchedule(schedule, hours, now);
  const timeWindow = { type: schedule.type, startsAt: start.toISOString(), endsAt: end.toISOString() };
  // A picked time is complete input, so its error shows without a submit.
  const error = [...listTimeWindowErrors(timeWindow, "draft", now), ...errors].find(({ field }) => field in timeWindow);

  function formatInstant(instant: Date, time = formatClockTime(instant)): string {
    return t("offerEditor.schedule.dayAndTime", { day: formatDay(instant), time });
  }

  function formatEnd(): string {
    const isMidnight = end.getTime() === resolveClockTime(start, "24:00").getTime();
    return isMidnight ? formatInstant(start, "24:00") : formatInstant(end);
  }

  function getClosedHint(): string | undefined {
    if (!isClosedAt(hours, end)) return undefined;
    const closingTime = findClosingTime(hours, start);
    return closingTime && closingTime < end
      ? t("offerEditor.schedule.afterClosing", { time: formatClockTime(closingTime) })
      : t("offerEditor.schedule.whileClosed");
  }

  function changeStart(newStart: Date | null): void {
    onChange({ startsAt: newStart && newStart.toISOString(), endsAt: moveEnd(schedule, newStart ?? getCurrentTime()) });
  }

  return (
    <View style={styles.group}>
      <Field error={error && getFieldErrorMessage(error.code)} hint={getClosedHint()}>
        <View style={styles.row}>
          <PickerField
            label={t("offerEditor.schedule.starts")}
            icon="time-outline"
            value={schedule.startsAt === null ? t("offerEditor.schedule.now") : formatInstant(start)}
            isInvalid={error?.field === "startsAt"}
            onPress={() => setOpenPicker("start")}
            style={styles.column}
          />
          <PickerField
            label={t("offerEditor.schedule.ends")}
            icon="time-outline"
            value={formatEnd()}
            isInvalid={error?.field === "endsAt"}
            onPress={() => setOpenPicker("end")}
            style={styles.column}
          />
        </View>
      </Field>
      <DurationChips
        options={listDurationOptions(schedule, hours, now)}
        onSelect={(minutes) => onChange({ endsAt: minutes })}
      />
      {start > now && (
        <TextLink label={t("offerEditor.schedule.startNow")} icon="flash" onPress={() => changeStart(null)} />
      )}
      <DateTimePickerSheet
        isOpen={openPicker === "start"}
        onClose={() => setOpenPicker(null)}
        title={t("offerEditor.schedule.starts")}
        mode="datetime"
        value={start}
        minimumDate={resolveClockTime(start < now ? start : now, "00:00")}
        onConfirm={changeStart}
      />
      <DateTimePickerSheet
        isOpen={openPicker === "end"}
        onClose={() => setOpenPicker(null)}
        title={t("offerEditor.schedule.ends")}
        mode="time"
        value={end}
        onConfirm={(time) => onChange({ endsAt: resolveEndClockTime(start, formatClockTime(time)).toISOString() })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: "row", gap: 10 },
  column: { flex: 1 },
});
