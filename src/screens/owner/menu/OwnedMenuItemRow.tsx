import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnedMenuItem } from "@/api/ownedMenu";
import type { LocalizedText } from "@/api/types";
import { Thumbnail } from "@/components/Thumbnail";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/layout";
import { useSectionCategoryId } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";

const MESSAGE_KEY_BY_MISSING_FIELD = {
  "name.sq": "menuEditor.missing.name.sq",
  "name.en": "menuEditor.missing.name.en",
  "description.sq": "menuEditor.missing.description.sq",
  "description.en": "menuEditor.missing.description.en",
  "section.name.sq": "menuEditor.missing.section.sq",
  "section.name.en": "menuEditor.missing.section.en",
} as const;

interface OwnedMenuItemRowProps {
  menuItem: OwnedMenuItem;
  hasThumbnail: boolean;
  sectionName: LocalizedText;
  restaurantCategoryId: string | undefined;
  onPress: () => void;
}

export function OwnedMenuItemRow({
  menuItem,
  hasThumbnail,
  sectionName,
  restaurantCategoryId,
  onPress,
}: OwnedMenuItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const categoryId = useSectionCategoryId(sectionName) ?? restaurantCategoryId;
  const { name, publishErrors } = menuItem;
  const missingFields = Object.entries(MESSAGE_KEY_BY_MISSING_FIELD).filter(([fieldName]) =>
    publishErrors.some(({ field }) => field === fieldName),
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {hasThumbnail && <Thumbnail imageKey={menuItem.photoKey} categoryId={categoryId} width={52} />}
      <View style={styles.details}>
        <View style={styles.title}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name.sq || name.en}
          </Text>
          {menuItem.status === "draft" && <Badge label={t("common.draft")} />}
        </View>
        {name.sq && name.en ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {name.en}
            {menuItem.translatedAuto && (
              <>
                {" · "}
                <Icon name="sparkles" size={12} color="textMuted" />
                {`\u00A0${t("menuEditor.translation.automatic")}`}
              </>
            )}
          </Text>
        ) : null}
        {missingFields.map(([fieldName, messageKey]) => (
          <Text key={fieldName} variant="captionStrong" color="warning">
            {t(messageKey)}
          </Text>
        ))}
      </View>
      <Text variant="price" color="primary">
        {formatPrice(menuItem.priceLek)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 11 },
  details: { flex: 1 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
