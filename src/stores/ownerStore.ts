import { create } from "zustand";
import { persist } from "zustand/middleware";

import { buildPersistOptions } from "./persistence";

interface OwnerState {
  selectedRestaurantId: string | null;
}

export const useOwnerStore = create<OwnerState>()(
  persist((): OwnerState => ({ selectedRestaurantId: null }), buildPersistOptions("owner")),
);

export function selectRestaurant(restaurantId: string): void {
  useOwnerStore.setState({ selectedRestaurantId: restaurantId });
}
