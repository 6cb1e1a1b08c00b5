import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Category } from "@/api/categories";
import { CategoryPill } from "@/components/CategoryPill";
import { useFieldContext, useFieldErrorMessage } from "@/components/form/formContexts";
import { Field } from "@/components/ui/Field";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { SCREEN_MARGIN } from "@/constants/layout";

export function CategoriesField({ categories }: { categories: Category[] }): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<string[]>();
  const error = useFieldErrorMessage(field.name);
  const selectedIds = field.state.value;
  // Sorted once, so that the saved categories are in view and a pill never moves under the finger.
  const [sortedCategories] = useState(() => [
    ...categories.filter(({ id }) => selectedIds.includes(id)),
    ...categories.filter(({ id }) => !selectedIds.includes(id)),
  ]);

  function toggleCategory(categoryId: string): void {
    field.handleChange((ids) =>
      ids.includes(categoryId) ? ids.filter((id) => id !== categoryId) : [...ids, categoryId],
    );
  }

  return (
    <Field label={t("restaurantEditor.categories")} error={error && t("restaurantEditor.categoryRequired")}>
      <HorizontalList style={styles.list}>
        {sortedCategories.map((category) => (
          <CategoryPill
            key={category.id}
            role="checkbox"
            category={category}
            isSelected={selectedIds.includes(category.id)}
            onPress={() => toggleCategory(category.id)}
          />
        ))}
      </HorizontalList>
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
});
