import { Image } from "expo-image";
import type { ReactNode } from "react";

import { type IllustrationName, illustrations } from "@/constants/illustrations";

interface IllustrationProps {
  name: IllustrationName;
  /** At most 120, because the source is 256 px. */
  size: number;
  onDisplay?: () => void;
}

export function Illustration({ name, size, onDisplay }: IllustrationProps): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={illustrations[name]}
      style={{ width: size, height: size }}
      onDisplay={onDisplay}
    />
  );
}
