import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PinFilters } from "@/api/mapPins";
import { Chip, type ChipProps } from "@/components/ui/Chip";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { Icon } from "@/components/ui/Icon";
import { shadows, spacing } from "@/constants/layout";

interface QuickFiltersProps {
  filters: PinFilters;
  onChange: (filters: PinFilters) => void;
}

export function QuickFilters({ filters, onChange }: QuickFiltersProps): ReactNode {
  const { t } = useTranslation();

  function buildChipProps<Name extends keyof PinFilters>(
    name: Name,
    value: PinFilters[Name],
  ): Omit<ChipProps, "label"> {
    const isSelected = filters[name] === value;
    return {
      role: "checkbox",
      background: "surface",
      style: styles.chip,
      isSelected,
      onPress: () => onChange({ ...filters, [name]: isSelected ? undefined : value }),
    };
  }

  return (
    <HorizontalList contentContainerStyle={styles.chips}>
      <Chip label={t("map.withOffers")} {...buildChipProps("hasOffers", true)} />
      <Chip
        label={t("common.offerTypes.last_minute")}
        leading={<Icon name="flash" size={15} color={filters.type ? "onPrimary" : "warning"} />}
        {...buildChipProps("type", "last_minute")}
      />
      <Chip label={t("search.filters.openNow")} {...buildChipProps("openNow", true)} />
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  // The list clips its content, so the padding holds the shadows.
  chips: { paddingTop: 10, paddingBottom: spacing.lg },
  chip: { boxShadow: shadows.floating },
});
