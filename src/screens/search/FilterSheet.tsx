import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CategoryPill } from "@/components/CategoryPill";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { Toggle } from "@/components/ui/Toggle";
import { RADIUS_OPTIONS_KM } from "@/constants/geography";
import { spacing } from "@/constants/layout";
import { useCategoriesQuery } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import {
  resetSearchFiltersAndRadius,
  setSearchRadiusKm,
  toggleSearchCategory,
  updateSearchFilters,
  useSearchRadiusKm,
  useSearchStore,
} from "@/stores/searchStore";

const OFFER_TYPE_OPTIONS = [undefined, "daily", "last_minute"] as const;
const MAX_PRICE_OPTIONS_LEK = [undefined, 200, 400, 600, 1000];

interface FilterSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  onShowResults: () => void;
}

/** Each change applies at once, so dismissing the sheet loses nothing. */
export function FilterSheet({ isOpen, onClose, onShowResults }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { data: categories } = useCategoriesQuery();
  const radiusKm = useSearchRadiusKm();
  const filters = useSearchStore((state) => state.filters);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("search.filters.title")}
      action={<TextLink label={t("search.filters.reset")} onPress={resetSearchFiltersAndRadius} />}
      footer={<Button label={t("search.filters.apply")} isExpanded onPress={onShowResults} />}
    >
      <ChoiceSection
        title={t("search.filters.distance")}
        options={RADIUS_OPTIONS_KM}
        value={radiusKm}
        formatOption={(radius) => t("common.kilometres", { radius })}
        onChange={setSearchRadiusKm}
      />
      <FilterSection title={t("search.filters.offerType")}>
        <SegmentedControl
          label={t("search.filters.offerType")}
          options={OFFER_TYPE_OPTIONS.map((value) => ({
            value,
            label: value ? t(`common.offerTypes.${value}`) : t("search.filters.allTypes"),
          }))}
          value={filters.type}
          onChange={(type) => updateSearchFilters({ type })}
        />
      </FilterSection>
      <ChoiceSection
        title={t("search.filters.maxPrice")}
        options={MAX_PRICE_OPTIONS_LEK}
        value={filters.maxPriceLek}
        formatOption={(priceLek) => (priceLek ? formatPrice(priceLek) : t("search.filters.anyPrice"))}
        onChange={(maxPriceLek) => updateSearchFilters({ maxPriceLek })}
      />
      {categories && (
        <FilterSection title={t("search.filters.categories")}>
          <View style={styles.options}>
            {categories.map((category) => (
              <CategoryPill
                key={category.id}
                role="checkbox"
                category={category}
                isSelected={filters.category?.includes(category.id)}
                onPress={() => toggleSearchCategory(category.id)}
              />
            ))}
          </View>
        </FilterSection>
      )}
      <View style={styles.toggleRow}>
        <Text variant="heading">{t("search.filters.openNow")}</Text>
        <Toggle
          label={t("search.filters.openNow")}
          isOn={filters.openNow ?? false}
          onChange={(isOn) => updateSearchFilters({ openNow: isOn || undefined })}
        />
      </View>
    </Sheet>
  );
}

function FilterSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface ChoiceSectionProps<Value> {
  title: string;
  options: Value[];
  value: Value;
  formatOption: (value: Value) => string;
  onChange: (value: Value) => void;
}

function ChoiceSection<Value>({ title, options, value, formatOption, onChange }: ChoiceSectionProps<Value>): ReactNode {
  return (
    <FilterSection title={title}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={formatOption(option)}
            isSelected={option === value}
            style={styles.choice}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.xxs },
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, rowGap: spacing.sm },
  choice: { flexGrow: 1, paddingHorizontal: spacing.xs },
  toggleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: spacing.xs,
  },
});
