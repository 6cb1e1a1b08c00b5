import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { heights, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useUnreadCountQuery } from "@/hooks/notifications";

import { useOriginDescription } from "./useOriginDescription";

export function LocationBar({ onLocationPress }: { onLocationPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { radiusLabel } = useOriginDescription();
  const unreadCount = useUnreadCountQuery().data ?? 0;

  return (
    <View style={styles.bar}>
      <Touchable accessibilityHint={t("location.change")} onPress={onLocationPress} style={styles.location}>
        <Icon name="location" size={24} color="primary" />
        <View style={styles.shrinking}>
          <OriginLabel />
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {radiusLabel}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="heart-outline" label={t("home.following")} onPress={() => navigation.navigate("Following")} />
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? t("home.unreadNotifications", { count: unreadCount }) : t("home.notifications")}
        hasDot={unreadCount > 0}
        onPress={() => navigation.navigate("Notifications")}
      />
    </View>
  );
}

export function OriginLabel(): ReactNode {
  const { label } = useOriginDescription();
  return (
    <View style={styles.label}>
      <Text variant="heading" numberOfLines={1} style={styles.shrinking}>
        {label}
      </Text>
      <Icon name="chevron-down" size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  location: { flex: 1, minHeight: heights.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  shrinking: { flexShrink: 1 },
});
