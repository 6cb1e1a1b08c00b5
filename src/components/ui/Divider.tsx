import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createStylesHook } from "@/contexts/ThemeContext";

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
