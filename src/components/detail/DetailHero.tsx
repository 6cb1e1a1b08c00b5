import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/Photo";
import type { ColorName } from "@/constants/colors";
import { radii } from "@/constants/layout";
import { createStylesHook, useTheme } from "@/contexts/ThemeContext";

import { useDetailLayout } from "./useDetailLayout";

interface DetailHeroProps {
  imageKey: string | null;
  tint: ColorName;
  /** From the bottom of the top bar to the content, so also the scroll offset at which the hero is hidden. */
  height: number;
  isDimmed?: boolean;
  /** Stands in for a missing photo. */
  children?: ReactNode;
}

/** The picture at the top of a detail screen, with the rounded edge of the content that overlaps it. */
export function DetailHero({ imageKey, tint, height, isDimmed, children }: DetailHeroProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { topInset, topBarHeight } = useDetailLayout();

  return (
    <View style={{ height: topBarHeight + height + radii.sheet, backgroundColor: colors[isDimmed ? "field" : tint] }}>
      <View style={[styles.artwork, { marginTop: topInset }, isDimmed && styles.dimmedArtwork]}>{children}</View>
      {imageKey && (
        <>
          <Photo imageKey={imageKey} size="full" />
          <LinearGradient
            colors={[colors.scrimLight, isDimmed ? colors.scrimLight : colors.scrimClear]}
            locations={[0.1, 0.45]}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <View style={styles.contentEdge} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  artwork: { flex: 1, alignItems: "center", justifyContent: "center", marginBottom: radii.sheet },
  dimmedArtwork: { opacity: 0.5 },
  contentEdge: {
    position: "absolute",
    left: 0,
    right: 0,
    // Covers the seam that pixel rounding leaves under the photo.
    bottom: -1,
    height: radii.sheet + 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
