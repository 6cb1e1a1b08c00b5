import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { OfferState } from "@/api/ownedOffers";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useOwnedRestaurantsQuery } from "@/hooks/ownedRestaurants";
import { useUserQuery } from "@/hooks/user";
import { useRestaurantParam } from "@/hooks/useRestaurantParam";
import { useSelectedRestaurant } from "@/hooks/useSelectedRestaurant";

import { DashboardSkeleton } from "./DashboardSkeleton";
import { RestaurantDashboard } from "./RestaurantDashboard";

type OwnerDashboardScreenProps = StaticScreenProps<{ restaurantId?: string; offerState?: OfferState } | undefined>;

export function OwnerDashboardScreen({ route }: OwnerDashboardScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userQuery = useUserQuery();
  const restaurantsQuery = useOwnedRestaurantsQuery();
  const restaurant = useSelectedRestaurant();
  const { restaurantId, offerState = "active" } = route.params ?? {};
  useRestaurantParam(restaurantId);

  return (
    <Screen isGrouped>
      <ScreenHeader
        isGrouped
        title={t("dashboard.title")}
        action={
          restaurant?.status === "live" && (
            <IconButton
              icon="eye-outline"
              label={t("dashboard.restaurant.view")}
              variant="surface"
              onPress={() => navigation.navigate("RestaurantDetail", { restaurantId: restaurant.id })}
            />
          )
        }
      />
      {!restaurantsQuery.data && (
        <QueryFallback
          query={userQuery.data ? restaurantsQuery : userQuery}
          skeleton={<DashboardSkeleton hasHeader />}
        />
      )}
      {restaurantsQuery.data?.length === 0 && (
        <EmptyState
          illustration="cook"
          title={t("dashboard.noRestaurant.title")}
          message={t("dashboard.noRestaurant.message")}
        >
          <Button
            label={t("dashboard.noRestaurant.action")}
            icon="add"
            onPress={() => navigation.navigate("RestaurantEditor")}
          />
        </EmptyState>
      )}
      {restaurant && (
        <RestaurantDashboard
          restaurant={restaurant}
          state={offerState}
          onStateChange={(state) => navigation.dispatch(CommonActions.setParams({ offerState: state }))}
        />
      )}
    </Screen>
  );
}
