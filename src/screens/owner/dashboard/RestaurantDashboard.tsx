import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OfferState, OwnedOffer } from "@/api/ownedOffers";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { queryScopes } from "@/api/queryClient";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { IllustrationName } from "@/constants/illustrations";
import { SCREEN_MARGIN } from "@/constants/layout";

import { DashboardSkeleton } from "./DashboardSkeleton";
import { OfferActionSheet } from "./OfferActionSheet";
import { OwnedOfferCard } from "./OwnedOfferCard";
import { QuickActions } from "./QuickActions";
import { RestaurantBanner } from "./RestaurantBanner";
import { StatusNotice } from "./StatusNotice";
import { useOfferActions } from "./useOfferActions";
import { useOffersByState } from "./useOffersByState";

const STATES: OfferState[] = ["active", "scheduled", "draft", "ended"];

const EMPTY_ILLUSTRATIONS: Record<OfferState, IllustrationName> = {
  active: "cook",
  scheduled: "clock",
  draft: "draft",
  ended: "plate",
};

interface RestaurantDashboardProps {
  restaurant: OwnedRestaurant;
  state: OfferState;
  onStateChange: (state: OfferState) => void;
}

export function RestaurantDashboard({ restaurant, state, onStateChange }: RestaurantDashboardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { query, offers, counts } = useOffersByState(restaurant.id, state);
  const actions = useOfferActions(restaurant);
  const [actionSheet, setActionSheet] = useState<{ offer: OwnedOffer; isOpen: boolean } | null>(null);

  const stateOptions = STATES.map((value) => ({
    value,
    label: [t(`dashboard.states.${value}`), counts[value]].filter(Boolean).join(" "),
  }));

  return (
    <>
      <PagedList
        query={query}
        data={offers}
        keyExtractor={(offer) => offer.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onRefresh={() => queryClient.invalidateQueries({ queryKey: queryScopes.owner })}
        ListHeaderComponent={
          <View style={styles.header}>
            <RestaurantBanner restaurant={restaurant} />
            <StatusNotice restaurant={restaurant} />
            <QuickActions restaurantId={restaurant.id} />
            <SegmentedControl
              label={t("dashboard.statesLabel")}
              options={stateOptions}
              value={state}
              onChange={onStateChange}
            />
          </View>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              layout="compact"
              illustration={EMPTY_ILLUSTRATIONS[state]}
              title={t(`dashboard.empty.${state}.title`)}
              message={t(`dashboard.empty.${state}.message`)}
            />
          ) : (
            <QueryFallback query={query} layout="compact" skeleton={<DashboardSkeleton />} />
          )
        }
        renderItem={({ item }) => (
          <OwnedOfferCard
            offer={item}
            restaurant={restaurant}
            actions={actions}
            onShowActions={(offer) => setActionSheet({ offer, isOpen: true })}
          />
        )}
      />
      <ScreenFooter>
        <Button
          label={t("dashboard.newOffer")}
          icon="add"
          isExpanded
          onPress={() => navigation.navigate("OfferEditor", { restaurantId: restaurant.id })}
        />
      </ScreenFooter>
      {actionSheet && (
        <OfferActionSheet
          {...actionSheet}
          isRestaurantLive={restaurant.status === "live"}
          actions={actions}
          onClose={() => setActionSheet({ ...actionSheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
});
