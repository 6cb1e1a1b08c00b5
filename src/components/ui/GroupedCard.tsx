import { Children, type ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { radii } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

import { Divider } from "./Divider";

interface GroupedCardProps {
  children: ReactNode;
  /** For a card on the plain background. */
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A card that puts a divider between its rows. */
export function GroupedCard({ children, isOutlined, style }: GroupedCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isOutlined && styles.outlined, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: 14, borderRadius: radii.card, backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.border },
}));
