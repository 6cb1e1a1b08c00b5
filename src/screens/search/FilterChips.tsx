import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { useCategory } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsLocalityOrigin } from "@/stores/locationStore";
import { updateSearchFilters, useSearchRadiusKm, useSearchStore } from "@/stores/searchStore";

/** Shows the value of each filter that is on, and the name of each that is off. */
export function FilterChips({ onOpenFilters }: { onOpenFilters: () => void }): ReactNode {
  const { t } = useTranslation();
  const { localizeText, formatPrice } = useFormatters();
  const radius = useSearchRadiusKm();
  const isLocalityOrigin = useIsLocalityOrigin();
  const { category, type, maxPriceLek, openNow } = useSearchStore((state) => state.filters);
  const onlyCategory = useCategory(category?.length === 1 ? category[0] : undefined);

  const categoryCountText = category && t("search.filters.categoryCount", { count: category.length });
  const chips = [
    {
      name: t("search.filters.distance"),
      value: t(isLocalityOrigin ? "location.withinRadiusOfCentre" : "common.kilometres", { radius }),
    },
    { name: t("search.filters.category"), value: onlyCategory ? localizeText(onlyCategory.name) : categoryCountText },
    { name: t("search.filters.offerType"), value: type && t(`common.offerTypes.${type}`) },
    {
      name: t("search.filters.price"),
      value: maxPriceLek && t("search.filters.upTo", { price: formatPrice(maxPriceLek) }),
    },
  ];

  return (
    <HorizontalList contentContainerStyle={styles.chips}>
      {chips.map(({ name, value }) => (
        <Chip
          key={name}
          label={value || name}
          isSelected={Boolean(value)}
          trailingIcon="chevron-down"
          onPress={onOpenFilters}
        />
      ))}
      <Chip
        role="checkbox"
        label={t("search.filters.openNow")}
        isSelected={openNow}
        onPress={() => updateSearchFilters({ openNow: openNow ? undefined : true })}
      />
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  chips: { paddingVertical: 10 },
});
