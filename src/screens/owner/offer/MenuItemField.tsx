import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OwnedMenuItem } from "@/api/ownedMenu";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { useFieldErrorMessage } from "@/components/form/formContexts";
import { Thumbnail } from "@/components/Thumbnail";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { Touchable } from "@/components/ui/Touchable";
import { heights, radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useOwnedMenuQuery } from "@/hooks/ownedMenu";
import { useFormatters } from "@/hooks/useFormatters";
import { joinDetails } from "@/utils/format";

import { MenuItemPicker } from "./MenuItemPicker";

interface MenuItemFieldProps {
  restaurant: OwnedRestaurant;
  /** Undefined until the menu has loaded. */
  menuItems: OwnedMenuItem[] | undefined;
  value: OwnedMenuItem | undefined;
  onChange: (menuItem: OwnedMenuItem | null) => void;
}

export function MenuItemField({ restaurant, menuItems, value, onChange }: MenuItemFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localizeText, formatPrice } = useFormatters();
  const menuQuery = useOwnedMenuQuery(restaurant.id);
  const error = useFieldErrorMessage("menuItemId");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [categoryId] = restaurant.categoryIds;
  if ((menuItems?.length ?? restaurant.menuItemCount) === 0 && !error) return null;

  function selectMenuItem(menuItem: OwnedMenuItem | null): void {
    setIsPickerOpen(false);
    onChange(menuItem);
  }

  return (
    <Field error={error}>
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.card}>
        <Thumbnail imageKey={value?.photoKey ?? null} categoryId={categoryId} width={heights.touchTarget} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {value ? localizeText(value.name) : t("offerEditor.menuItem.choose")}
          </Text>
          <Text variant="caption" color="textMuted">
            {value
              ? joinDetails(t("offerEditor.menuItem.linked"), formatPrice(value.priceLek))
              : t("offerEditor.menuItem.chooseHint")}
          </Text>
        </View>
        {value ? (
          <Text variant="label" color="primary">
            {t("offerEditor.menuItem.change")}
          </Text>
        ) : (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </Touchable>
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t("offerEditor.menuItem.pickerTitle")}
        action={
          Boolean(value ?? error) && (
            <TextLink label={t("offerEditor.menuItem.unlink")} onPress={() => selectMenuItem(null)} />
          )
        }
      >
        {menuItems ? (
          <MenuItemPicker menuItems={menuItems} categoryId={categoryId} onSelect={selectMenuItem} />
        ) : (
          <QueryFallback query={menuQuery} layout="compact" skeleton={<ListSkeleton imageSize={48} rowCount={4} />} />
        )}
      </Sheet>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  labels: { flex: 1 },
}));
