import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditorFallback } from "@/components/form/EditorFallback";
import { useCategoriesQuery } from "@/hooks/categories";
import { useOwnedRestaurant, useOwnedRestaurantsQuery } from "@/hooks/ownedRestaurants";

import { RestaurantForm } from "./RestaurantForm";

export function RestaurantEditorScreen({ route }: StaticScreenProps<{ restaurantId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const restaurantId = route.params?.restaurantId;
  const categoriesQuery = useCategoriesQuery();
  const restaurantsQuery = useOwnedRestaurantsQuery();
  const restaurant = useOwnedRestaurant(restaurantId);
  const title = t(restaurantId ? "restaurantEditor.title" : "restaurantEditor.newTitle");

  if (restaurantId && !restaurantsQuery.data) return <EditorFallback title={title} query={restaurantsQuery} />;
  if (!categoriesQuery.data) return <EditorFallback title={title} query={categoriesQuery} />;
  return <RestaurantForm key={restaurant?.id} restaurant={restaurant} categories={categoriesQuery.data} />;
}
