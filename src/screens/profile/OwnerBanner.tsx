import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandGradient } from "@/components/ui/BrandGradient";
import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/layout";

export const OWNER_BANNER_HEIGHT = 80;

/** Opens an owner's dashboard, and invites everyone else to become an owner. */
export function OwnerBanner({ isOwner }: { isOwner: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => (isOwner ? navigation.navigate("OwnerDashboard") : navigation.navigate("BecomeOwner"))}>
      <BrandGradient style={styles.banner}>
        <Illustration name="cook" size={52} />
        <View style={styles.text}>
          <Text variant="heading" color="onDark">
            {t(isOwner ? "dashboard.title" : "profile.becomeOwner.title")}
          </Text>
          <Text variant="caption" color="onDarkMuted">
            {t(isOwner ? "profile.dashboardHint" : "profile.becomeOwner.hint")}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="onDark" />
      </BrandGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: OWNER_BANNER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
