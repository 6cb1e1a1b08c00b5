import type { ListRenderItem } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { PagedList } from "@/components/ui/PagedList";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { spacing } from "@/constants/layout";
import { useCategory } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import { joinDetails } from "@/utils/format";

import { NothingNearby } from "./NothingNearby";

interface NearbyListLayoutProps<Item> {
  title: string;
  emptyTitle: string;
  categoryId: string | undefined;
  query: UseInfiniteQueryResult<Item[]>;
  items: Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  skeleton: ReactNode;
}

/** The frame and the states of a "See all" list. */
export function NearbyListLayout<Item extends { id: string }>({
  title,
  emptyTitle,
  categoryId,
  query,
  items,
  renderItem,
  skeleton,
}: NearbyListLayoutProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const { localizeText } = useFormatters();
  const category = useCategory(categoryId);

  function renderContent(): ReactNode {
    if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />;
    if (!items?.length) return <NothingNearby title={emptyTitle} />;
    return (
      <PagedList
        query={query}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={joinDetails(title, category && localizeText(category.name))} />
      {renderContent()}
    </Screen>
  );
}
