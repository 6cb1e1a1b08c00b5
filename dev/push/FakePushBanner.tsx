import Constants from "expo-constants";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { BrandGradient } from "@/components/ui/BrandGradient";
import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { lightColors } from "@/constants/colors";
import { radii, shadows, spacing } from "@/constants/layout";

import { hideBanner, tapBanner, useBannerStore } from "./fakePushService";

const DURATION_MS = 10_000;

/** Stands in for the system's notification banner. */
export function FakePushBanner(): ReactNode {
  const push = useBannerStore((state) => state.push);

  useEffect(() => {
    if (!push) return;
    const timer = setTimeout(hideBanner, DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) return null;
  return (
    <Touchable testID="push-banner" style={styles.banner} onPress={() => tapBanner(push.offerId)}>
      <BrandGradient style={styles.icon}>
        <Illustration name="bell" size={26} />
      </BrandGradient>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {push.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {push.message}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: Constants.statusBarHeight + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: lightColors.surface,
    boxShadow: shadows.floating,
  },
  icon: { padding: spacing.sm, borderRadius: radii.field },
  texts: { flex: 1 },
});
