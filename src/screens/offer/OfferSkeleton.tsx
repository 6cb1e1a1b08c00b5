import type { ReactNode } from "react";

import { SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/constants/layout";

export function OfferSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="40%" height={32} />
      <SkeletonBlock height={80} radius={radii.card} />
      <SkeletonBlock height={80} radius={radii.card} />
    </>
  );
}
