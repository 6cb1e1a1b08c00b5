import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getCategoryStyle } from "@/constants/categories";
import { radii } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useCategory } from "@/hooks/categories";

import { Photo } from "./Photo";
import { Plate } from "./Plate";

const LARGE_HEIGHT = 80;

interface ThumbnailProps {
  imageKey: string | null;
  /** Selects the illustration that stands in for a missing photo. */
  categoryId: string | undefined;
  width: number;
  height?: number;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function Thumbnail({ imageKey, categoryId, width, height = width, children }: ThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const { illustration, tint } = getCategoryStyle(useCategory(categoryId)?.slug);
  const borderRadius = height >= LARGE_HEIGHT ? radii.card : radii.field;
  return (
    <View style={[styles.thumbnail, { width, height, borderRadius, backgroundColor: colors[tint] }]}>
      <Plate illustration={illustration} size={Math.min(width, height) * 0.86} />
      {imageKey && <Photo imageKey={imageKey} size="thumbnail" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
