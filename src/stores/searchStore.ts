import { create } from "zustand";

import type { Schemas } from "@/api/types";

import { useLocationStore } from "./locationStore";

export type SearchTarget = Schemas["SearchTarget"];

/** Named after the API's query parameters. A filter that is off is undefined. */
export interface SearchFilters {
  category?: string[];
  type?: Schemas["OfferType"];
  maxPriceLek?: number;
  openNow?: true;
}

interface SearchState {
  text: string;
  target: SearchTarget;
  /** Null follows Home's radius. */
  radiusKm: number | null;
  filters: SearchFilters;
}

export const useSearchStore = create<SearchState>(() => ({ text: "", target: "dish", radiusKm: null, filters: {} }));

export function useSearchRadiusKm(): number {
  const homeRadiusKm = useLocationStore((state) => state.radiusKm);
  return useSearchStore((state) => state.radiusKm) ?? homeRadiusKm;
}

export function hasActiveFilters(filters: object): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function setSearchText(text: string): void {
  useSearchStore.setState({ text });
}

export function setSearchTarget(target: SearchTarget): void {
  useSearchStore.setState({ target });
}

export function setSearchRadiusKm(radiusKm: number): void {
  useSearchStore.setState({ radiusKm });
}

export function updateSearchFilters(changes: SearchFilters): void {
  useSearchStore.setState((state) => ({ filters: { ...state.filters, ...changes } }));
}

export function toggleSearchCategory(categoryId: string): void {
  const { category = [] } = useSearchStore.getState().filters;
  const ids = category.includes(categoryId) ? category.filter((id) => id !== categoryId) : [...category, categoryId];
  updateSearchFilters({ category: ids.length > 0 ? ids : undefined });
}

/** Keeps the radius. */
export function clearSearchFilters(): void {
  useSearchStore.setState({ filters: {} });
}

export function resetSearchFiltersAndRadius(): void {
  useSearchStore.setState({ filters: {}, radiusKm: null });
}

export function resetSearch(target: SearchTarget = "dish"): void {
  useSearchStore.setState({ ...useSearchStore.getInitialState(), target });
}
