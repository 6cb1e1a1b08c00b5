import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFieldContext } from "@/components/form/formContexts";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { ListRow } from "@/components/ui/ListRow";
import {
  copyToAllDays,
  DEFAULT_SHIFT,
  findUsualShifts,
  type Hours,
  type Shift,
  type Weekday,
  WEEKDAYS,
} from "@/utils/shifts";

import { ShiftsEditor } from "./ShiftsEditor";
import { WeekdayRow } from "./WeekdayRow";

export function HoursField(): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<Hours>();
  const [expandedWeekday, setExpandedWeekday] = useState<Weekday | null>(null);
  const hours = field.state.value;

  function setShifts(weekday: Weekday, shifts: Shift[]): void {
    field.handleChange((currentHours) => ({ ...currentHours, [weekday]: shifts }));
  }

  function setAllDays(shifts: Shift[], weekdayToExpand: Weekday | null): void {
    field.handleChange(copyToAllDays(shifts));
    setExpandedWeekday(weekdayToExpand);
  }

  function expandWeekday(weekday: Weekday): void {
    if (!hours[weekday]?.length) setShifts(weekday, findUsualShifts(hours));
    setExpandedWeekday(weekday);
  }

  if (Object.keys(hours).length === 0) {
    return (
      <Field label={t("restaurantEditor.hours.label")}>
        <GroupedCard isOutlined>
          <ListRow
            icon="time-outline"
            label={t("restaurantEditor.hours.add")}
            description={t("restaurantEditor.hours.addHint")}
            onPress={() => setAllDays([DEFAULT_SHIFT], WEEKDAYS[0])}
          />
        </GroupedCard>
      </Field>
    );
  }

  const isAlwaysClosed = Object.values(hours).every((shifts) => shifts.length === 0);
  return (
    <Field
      label={t("restaurantEditor.hours.label")}
      hint={isAlwaysClosed ? t("restaurantEditor.hours.allClosed") : undefined}
    >
      <GroupedCard isOutlined>
        {WEEKDAYS.map((weekday) => {
          const shifts = hours[weekday] ?? [];
          const isExpanded = weekday === expandedWeekday && shifts.length > 0;
          return (
            <WeekdayRow
              key={weekday}
              weekday={weekday}
              shifts={shifts}
              onPress={() => (isExpanded ? setExpandedWeekday(null) : expandWeekday(weekday))}
              onOpenChange={(isOpen) => setShifts(weekday, isOpen ? findUsualShifts(hours) : [])}
            >
              {isExpanded && (
                <ShiftsEditor
                  shifts={shifts}
                  onChange={(newShifts) => setShifts(weekday, newShifts)}
                  onCopyToAllDays={() => setAllDays(shifts, null)}
                />
              )}
            </WeekdayRow>
          );
        })}
        <Button
          label={t("restaurantEditor.hours.remove")}
          variant="text"
          isCompact
          onPress={() => field.handleChange({})}
        />
      </GroupedCard>
    </Field>
  );
}
