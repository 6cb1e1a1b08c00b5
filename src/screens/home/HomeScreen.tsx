import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { OFFER_IMAGE_HEIGHT } from "@/components/OfferCard";
import { PagedList } from "@/components/ui/PagedList";
import { spacing } from "@/constants/layout";
import { useNearbyParams } from "@/hooks/useNearbyParams";

import { type FeedRow, getRowKey } from "./feedRows";
import { FeedRowView } from "./FeedRowView";
import { CompactHeader } from "./HomeHeader";
import { LocationSheet } from "./LocationSheet";
import { useHomeFeed } from "./useHomeFeed";

export function HomeScreen(): ReactNode {
  const [categoryId, setCategoryId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [collapseOffset, setCollapseOffset] = useState(Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const params = useNearbyParams(categoryId);
  const feed = useHomeFeed(params);
  const listRef = useRef<FlashListRef<FeedRow>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [params]);

  const headerProps = { categoryId, onCategoryChange: setCategoryId, onLocationPress: () => setIsSheetOpen(true) };

  // Lists for different params share only the header's key. FlashList would scroll to keep a shared row in place.
  function getScopedRowKey(row: FeedRow): string {
    return row.type === "header" ? row.type : JSON.stringify([params, getRowKey(row)]);
  }

  return (
    <Screen offersUpdatedAt={feed.offersQuery.dataUpdatedAt}>
      <View style={styles.feed}>
        <PagedList
          ref={listRef}
          query={feed.offersQuery}
          onRefresh={feed.refetch}
          data={feed.rows}
          keyExtractor={getScopedRowKey}
          getItemType={(row) => row.type}
          renderItem={({ item }) => (
            <FeedRowView row={item} feed={feed} onCollapseOffsetChange={setCollapseOffset} {...headerProps} />
          )}
          imageSize={OFFER_IMAGE_HEIGHT}
          onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
          contentContainerStyle={styles.content}
        />
        {isCollapsed && <CompactHeader {...headerProps} />}
      </View>
      <LocationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  content: { paddingBottom: spacing.sm },
});
