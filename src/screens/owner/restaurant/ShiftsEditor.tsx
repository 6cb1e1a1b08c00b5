import { evaluate as isDeepEqual } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { spacing } from "@/constants/layout";
import {
  addSecondShift,
  ALL_DAY_SHIFT,
  DEFAULT_SHIFT,
  isAllDay,
  isOvernight,
  mergeShifts,
  type Shift,
} from "@/utils/shifts";

import { ClockTimeField } from "./ClockTimeField";

type ShiftOption = "secondShift" | "allDay";

interface ShiftsEditorProps {
  shifts: Shift[];
  onChange: (shifts: Shift[]) => void;
  onCopyToAllDays: () => void;
}

export function ShiftsEditor({ shifts, onChange, onCopyToAllDays }: ShiftsEditorProps): ReactNode {
  const { t } = useTranslation();
  const isOpenAllDay = isAllDay(shifts);
  const timedShifts = isOpenAllDay ? [] : shifts;
  const hasSecondShift = shifts.length > 1;
  const [lastToggle, setLastToggle] = useState<{ option: ShiftOption; before: Shift[]; after: Shift[] }>();

  /** Toggling an option twice without an edit in between restores the times. */
  function toggleOption(option: ShiftOption, defaultShifts: Shift[]): void {
    const isUndo = lastToggle?.option === option && isDeepEqual(lastToggle.after, shifts);
    const after = isUndo ? lastToggle.before : defaultShifts;
    setLastToggle({ option, before: shifts, after });
    onChange(after);
  }

  function replaceShift(shiftIndex: number, newShift: Shift): void {
    onChange(shifts.map((shift, index) => (index === shiftIndex ? newShift : shift)));
  }

  return (
    <View style={styles.editor}>
      {timedShifts.map(([open = "", close = ""], index) => (
        <Field
          key={index}
          hint={isOvernight([open, close]) ? t("restaurantEditor.hours.overnight", { time: close }) : undefined}
        >
          <View style={styles.row}>
            <ClockTimeField
              label={t("restaurantEditor.hours.opens")}
              clockTime={open}
              onChange={(clockTime) => replaceShift(index, [clockTime, close])}
            />
            <ClockTimeField
              label={t("restaurantEditor.hours.closes")}
              clockTime={close}
              onChange={(clockTime) => replaceShift(index, [open, clockTime])}
            />
          </View>
        </Field>
      ))}
      <View style={[styles.row, styles.options]}>
        <Chip
          role="checkbox"
          label={t("restaurantEditor.hours.addShift")}
          isSelected={hasSecondShift}
          style={styles.option}
          onPress={() =>
            toggleOption(
              "secondShift",
              hasSecondShift ? [mergeShifts(shifts)] : addSecondShift(timedShifts[0] ?? DEFAULT_SHIFT),
            )
          }
        />
        <Chip
          role="checkbox"
          label={t("common.openStatus.always")}
          isSelected={isOpenAllDay}
          style={styles.option}
          onPress={() => toggleOption("allDay", [isOpenAllDay ? DEFAULT_SHIFT : ALL_DAY_SHIFT])}
        />
      </View>
      <Button
        label={t("restaurantEditor.hours.copyToAllDays")}
        icon="copy-outline"
        variant="secondary"
        isCompact
        onPress={onCopyToAllDays}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 10 },
  row: { flexDirection: "row", gap: spacing.sm },
  options: { flexWrap: "wrap" },
  option: { flexGrow: 1 },
});
