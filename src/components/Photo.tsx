import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { buildMediaUrl } from "@/api/mediaUrl";
import type { Schemas } from "@/api/types";

interface PhotoProps {
  imageKey: string;
  size: Schemas["MediaSize"];
}

/** Covers its parent. The parent's content shows while the photo loads, and when it fails to. */
export function Photo({ imageKey, size }: PhotoProps): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={buildMediaUrl(imageKey, size)}
      recyclingKey={imageKey}
      cachePolicy="memory-disk"
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}
