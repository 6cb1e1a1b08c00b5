import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IllustrationName } from "@/constants/illustrations";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

export function QuickActions({ restaurantId }: { restaurantId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <QuickAction
        illustration="plate"
        label={t("common.dailyDish")}
        onPress={() => navigation.navigate("OfferEditor", { restaurantId, isDailyDish: true })}
      />
      <QuickAction
        illustration="menu"
        label={t("dashboard.quickActions.menu")}
        onPress={() => navigation.navigate("MenuEditor", { restaurantId })}
      />
      <QuickAction
        illustration="camera"
        label={t("dashboard.quickActions.scan")}
        onPress={() => navigation.navigate("MenuScan", { restaurantId })}
      />
      <QuickAction
        illustration="sparkles"
        label={t("common.tabs.Assistant")}
        onPress={() => navigation.navigate("Tabs", { screen: "Assistant", params: { restaurantId } }, { pop: true })}
      />
    </View>
  );
}

interface QuickActionProps {
  illustration: IllustrationName;
  label: string;
  onPress: () => void;
}

function QuickAction({ illustration, label, onPress }: QuickActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Illustration name={illustration} size={34} />
      <Text
        variant="captionStrong"
        align="center"
        numberOfLines={label.includes(" ") ? 2 : 1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
