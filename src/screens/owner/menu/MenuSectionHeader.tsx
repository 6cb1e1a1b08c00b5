import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnedMenuSection } from "@/api/ownedMenu";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { Touchable } from "@/components/ui/Touchable";
import { heights, spacing } from "@/constants/layout";

import { formatSectionName } from "./menuRows";

interface MenuSectionHeaderProps {
  section: OwnedMenuSection;
  onEdit: () => void;
  onAddItem: () => void;
}

export function MenuSectionHeader({ section, onEdit, onAddItem }: MenuSectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const name = formatSectionName(section.name);
  return (
    <View>
      <View style={styles.header}>
        <Touchable aria-label={t("menuEditor.section.edit", { section: name })} onPress={onEdit} style={styles.title}>
          <Text variant="section" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Icon name="create-outline" size={16} color="textMuted" />
        </Touchable>
        <TextLink
          label={t("menuEditor.addItem")}
          aria-label={t("menuEditor.addItemTo", { section: name })}
          icon="add"
          onPress={onAddItem}
        />
      </View>
      {section.items.length === 0 && (
        <GroupedCard style={styles.emptyCard}>
          <Text color="textMuted">{t("menuEditor.emptySection")}</Text>
        </GroupedCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.lg, paddingTop: 6 },
  title: { flex: 1, minHeight: heights.touchTarget, flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1, marginVertical: spacing.sm },
  emptyCard: { paddingVertical: spacing.lg },
});
