import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OfferSummary } from "@/api/discovery";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";

import { DailyDishBanner } from "./DailyDishBanner";
import { FeedSectionHeader } from "./FeedSectionHeader";

const MAX_BANNER_COUNT = 8;
const BANNER_GAP = spacing.md;
const NEXT_BANNER_PREVIEW_WIDTH = 32;
const INITIAL_LIST_WIDTH = 390;

interface DailyDishCarouselProps {
  offers: OfferSummary[];
  categoryId: string | undefined;
}

export function DailyDishCarousel({ offers, categoryId }: DailyDishCarouselProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [listWidth, setListWidth] = useState(INITIAL_LIST_WIDTH);
  const width = listWidth - 2 * SCREEN_MARGIN - (offers.length > 1 ? NEXT_BANNER_PREVIEW_WIDTH : 0);

  return (
    <>
      <FeedSectionHeader
        title={t("common.dailyDish")}
        onSeeAll={() => navigation.navigate("DailyDishes", { categoryId })}
      />
      <HorizontalList
        snapToInterval={width + BANNER_GAP}
        decelerationRate="fast"
        disableIntervalMomentum
        contentContainerStyle={styles.banners}
        // A hidden screen measures 0.
        onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width || listWidth)}
      >
        {offers.slice(0, MAX_BANNER_COUNT).map((offer) => (
          <DailyDishBanner key={offer.id} offer={offer} style={{ width }} />
        ))}
      </HorizontalList>
    </>
  );
}

const styles = StyleSheet.create({
  banners: { gap: BANNER_GAP },
});
