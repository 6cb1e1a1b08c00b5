import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { heights, SCREEN_MARGIN, spacing } from "@/constants/layout";

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Usually a `TextLink` or an `IconButton`. */
  action?: ReactNode;
  dismissal?: "back" | "close";
  /** Replaces going back. */
  onDismiss?: () => void;
  isGrouped?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  action,
  dismissal = "back",
  onDismiss,
  isGrouped,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The left side mirrors the action's width, which centres the title.
  const [actionWidth, setActionWidth] = useState<number>(heights.touchTarget);
  return (
    <View style={styles.header}>
      <View style={[styles.dismissal, { width: actionWidth }]}>
        <IconButton
          icon={dismissal === "back" ? "chevron-back" : "close"}
          label={t(`common.${dismissal}`)}
          variant={isGrouped ? "surface" : "field"}
          onPress={onDismiss ?? navigation.goBack}
        />
      </View>
      <View style={styles.titles}>
        <Text role={title ? "heading" : undefined} variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.action} onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  dismissal: { minWidth: heights.touchTarget, flexShrink: 1000 },
  titles: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: heights.touchTarget, alignItems: "flex-end" },
});
