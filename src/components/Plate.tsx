import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/ui/Illustration";
import type { IllustrationName } from "@/constants/illustrations";
import { radii } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

export function Plate({ illustration, size }: { illustration: IllustrationName; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.rim, { width: size, height: size, padding: size * 0.08 }]}>
      <View style={styles.well}>
        <Illustration name={illustration} size={size * 0.62} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  rim: { borderRadius: radii.full, backgroundColor: colors.plateRim },
  well: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.plate,
  },
}));
