import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFieldErrorMessage } from "@/components/form/formContexts";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";
import type { Shift, Weekday } from "@/utils/shifts";

interface WeekdayRowProps {
  weekday: Weekday;
  shifts: Shift[];
  onPress: () => void;
  onOpenChange: (isOpen: boolean) => void;
  /** The editor of an expanded row. */
  children: ReactNode;
}

export function WeekdayRow({ weekday, shifts, onPress, onOpenChange, children }: WeekdayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShifts } = useFormatters();
  const error = useFieldErrorMessage(`hours.${weekday}`);
  const day = t(`common.weekdays.${weekday}`);
  const isExpanded = Boolean(children);
  const summary = formatShifts(shifts) || t("restaurantEditor.hours.closed");

  return (
    <Field error={error} style={(isExpanded || Boolean(error)) && styles.expanded}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${day}, ${summary}`}
          aria-expanded={isExpanded}
          onPress={onPress}
          style={styles.summary}
        >
          <Text variant="bodyStrong" style={styles.day}>
            {day}
          </Text>
          <Text color="textMuted" align="right" style={styles.shifts}>
            {summary}
          </Text>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={14} color="textMuted" />
        </Touchable>
        <Toggle label={t("restaurantEditor.hours.openOn", { day })} isOn={shifts.length > 0} onChange={onOpenChange} />
      </View>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingBottom: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  summary: { flex: 1, minHeight: 48, flexDirection: "row", alignItems: "center", gap: spacing.xs, paddingVertical: 6 },
  day: { flexGrow: 1 },
  shifts: { flexShrink: 1 },
});
