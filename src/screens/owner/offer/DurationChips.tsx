import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";

import type { DurationOption } from "./schedule";

interface DurationChipsProps {
  options: DurationOption[];
  onSelect: (minutes: number) => void;
}

export function DurationChips({ options, onSelect }: DurationChipsProps): ReactNode {
  const { t } = useTranslation();

  function formatOption({ minutes, limit }: DurationOption): string {
    if (limit) return t(`offerEditor.schedule.${limit}`);
    return minutes < 60
      ? t("common.duration.minutes", { minutes })
      : t("offerEditor.schedule.hours", { count: minutes / 60 });
  }

  return (
    <HorizontalList
      role="radiogroup"
      aria-label={t("offerEditor.schedule.duration")}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.minutes}
          role="radio"
          label={formatOption(option)}
          isSelected={option.isSelected}
          onPress={() => onSelect(option.minutes)}
          style={styles.chip}
        />
      ))}
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1 },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
