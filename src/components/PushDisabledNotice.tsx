import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { countFollows, useFollowsQuery } from "@/hooks/follows";
import { usePushPermission } from "@/hooks/usePushPermission";

/** Offers to turn push on, to a user whose follows would otherwise alert them to nothing. */
export function PushDisabledNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permission, enablePush } = usePushPermission();
  const followCount = countFollows(useFollowsQuery().data);
  if (!permission || permission === "granted" || followCount === 0) return null;

  return (
    <View style={styles.notice}>
      <ListRow
        icon="notifications-off-outline"
        label={t("notifications.disabled.title")}
        description={t(`notifications.disabled.${permission}`)}
        onPress={enablePush}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
}));
