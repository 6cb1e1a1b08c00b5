import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useRequestPositionMutation } from "@/hooks/useLocationPermission";
import type { PositionResult } from "@/services/location/deviceLocation";
import { setDeviceOrigin } from "@/stores/locationStore";
import { showToast } from "@/stores/toastStore";

import { MapHero } from "./MapHero";
import { OnboardingLayout } from "./OnboardingLayout";

const BENEFITS = [
  { name: "distance", icon: "navigate" },
  { name: "notifications", icon: "notifications" },
  { name: "privacy", icon: "lock-closed" },
] as const;

export function LocationPermissionScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { mutate: requestPosition, isPending } = useRequestPositionMutation();

  function handleResult(result: PositionResult): void {
    if (result.status === "found") return setDeviceOrigin(result.coordinates);
    if (result.status === "unavailable") showToast({ tone: "info", message: t("location.failures.unavailable") });
    navigation.navigate("OnboardingLocality");
  }

  return (
    <OnboardingLayout hero={<MapHero />}>
      <Text role="heading" variant="title">
        {t("onboarding.locationTitle")}
      </Text>
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <View style={styles.iconCircle}>
              <Icon name={icon} color="primary" />
            </View>
            <Text style={styles.benefitText}>{t(`onboarding.benefits.${name}`)}</Text>
          </View>
        ))}
      </View>
      <Button
        label={t(isPending ? "onboarding.locating" : "common.continue")}
        isLoading={isPending}
        onPress={() => requestPosition(undefined, { onSuccess: handleResult })}
      />
    </OnboardingLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  benefits: { gap: spacing.md },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  iconCircle: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.primaryTint },
  benefitText: { flex: 1 },
}));
