import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

import type { OfferSummary } from "@/api/discovery";
import { OfferCard } from "@/components/OfferCard";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useHasPassed } from "@/hooks/useDeadlines";
import { useOpenOffer } from "@/hooks/useOpenOffer";

const NEW_BADGE_DURATION_MS = 5 * 60_000;
// After this time a card that scrolls back into view does not animate again.
const ENTRANCE_WINDOW_MS = 1500;
const ENTRANCE: CSSAnimationProperties = {
  animationName: { from: { opacity: 0, transform: [{ translateX: 32 }] } },
  animationDuration: 400,
  animationTimingFunction: "ease-out",
};

interface FeedOfferCardProps {
  offer: OfferSummary;
  /** Epoch ms. Set for an offer that arrived while the list was open. */
  arrivedAt?: number;
}

export function FeedOfferCard({ offer, arrivedAt }: FeedOfferCardProps): ReactNode {
  const openOffer = useOpenOffer();
  return (
    <View style={styles.row}>
      {arrivedAt === undefined ? (
        <OfferCard offer={offer} onPress={openOffer} />
      ) : (
        <ArrivedOfferCard key={offer.id} offer={offer} arrivedAt={arrivedAt} />
      )}
    </View>
  );
}

function ArrivedOfferCard({ offer, arrivedAt }: Required<FeedOfferCardProps>): ReactNode {
  const openOffer = useOpenOffer();
  const isMotionReduced = useReducedMotion();
  const isEntering = !useHasPassed(new Date(arrivedAt + ENTRANCE_WINDOW_MS).toISOString());
  const isNew = !useHasPassed(new Date(arrivedAt + NEW_BADGE_DURATION_MS).toISOString());
  return (
    <Animated.View style={isEntering && !isMotionReduced ? ENTRANCE : undefined}>
      <OfferCard offer={offer} onPress={openOffer} isNew={isNew} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN },
});
