import { type BottomTabBarProps, BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

// In the order of the navigator's screens.
const TABS = [
  { name: "Home", icon: "home" },
  { name: "Search", icon: "search" },
  { name: "Map", icon: "map" },
  { name: "Assistant", icon: "sparkles" },
  { name: "Profile", icon: "person" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "textMuted";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              // useScrollToTop listens for this event.
              navigation.emit({ type: "tabPress", target: state.routes[index]?.key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(name);
            }}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.xxs },
}));
