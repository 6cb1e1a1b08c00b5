import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { NearbyMenuItemRow } from "@/components/NearbyMenuItemRow";
import { OfferCard } from "@/components/OfferCard";
import { OfferCountBadge } from "@/components/OfferCountBadge";
import { RestaurantRow } from "@/components/RestaurantRow";
import { Divider } from "@/components/ui/Divider";
import { PagedList } from "@/components/ui/PagedList";
import { Text } from "@/components/ui/Text";
import { heights, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useOpenOffer } from "@/hooks/useOpenOffer";

import type { ResultRow, Results } from "./useSearchResults";

export function ResultList({ results: { rows, query, refetch } }: { results: Results }): ReactNode {
  return (
    <PagedList
      data={rows}
      query={query}
      onRefresh={refetch}
      keyExtractor={(row) => row.item.id}
      getItemType={(row) => row.kind}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      renderItem={({ item: row, index }) => (
        <>
          <RowSeparator kind={row.kind} isSectionStart={rows?.[index - 1]?.kind !== row.kind} />
          <RowContent row={row} />
        </>
      )}
    />
  );
}

function RowSeparator({ kind, isSectionStart }: { kind: ResultRow["kind"]; isSectionStart: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!isSectionStart) return kind === "offer" ? null : <Divider />;
  return (
    <Text role="heading" variant="section" style={styles.sectionTitle}>
      {t(`search.sections.${kind}`)}
    </Text>
  );
}

function RowContent({ row: { kind, item } }: { row: ResultRow }): ReactNode {
  const openOffer = useOpenOffer();
  if (kind === "offer") return <OfferCard offer={item} onPress={openOffer} />;
  if (kind === "menuItem") return <NearbyMenuItemRow menuItem={item} />;
  const offerCount = item.activeOfferCount;
  return <RestaurantRow restaurant={item} trailing={offerCount > 0 && <OfferCountBadge count={offerCount} />} />;
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll above the floating button.
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: heights.touchTarget + spacing.xxl },
  sectionTitle: { paddingTop: spacing.sm },
});
