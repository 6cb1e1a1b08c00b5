import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DateTimePickerSheet } from "@/components/DateTimePickerSheet";
import { PickerField } from "@/components/ui/PickerField";
import { formatClockTime, resolveClockTime } from "@/utils/tiraneTime";

// A day without a clock change, so that every time of day exists.
const REFERENCE_DAY = "2027-01-15T12:00:00Z";

interface ClockTimeFieldProps {
  label: string;
  clockTime: string;
  onChange: (clockTime: string) => void;
}

export function ClockTimeField({ label, clockTime, onChange }: ClockTimeFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.field}>
      <PickerField label={label} icon="time-outline" value={clockTime} onPress={() => setIsPickerOpen(true)} />
      <DateTimePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        mode="time"
        value={resolveClockTime(REFERENCE_DAY, clockTime)}
        onConfirm={(instant) => onChange(formatClockTime(instant))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
