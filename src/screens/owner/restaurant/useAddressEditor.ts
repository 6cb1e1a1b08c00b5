import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { useDebounce } from "use-debounce";

import type { GeocodeResult } from "@/api/geocode";
import type { Coordinates } from "@/constants/geography";
import { useGeocodeQuery } from "@/hooks/geocode";
import { useOrigin } from "@/stores/locationStore";
import { hasText } from "@/utils/localizedText";

import { chooseAddressText, containsPin } from "./addressSuggestions";
import type { RestaurantFormValues } from "./restaurantFormValues";

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 4;

type AddressValues = Pick<RestaurantFormValues, "address" | "coordinates">;

export interface AddressEditor extends AddressValues {
  suggestions: GeocodeResult[];
  hasNoMatch: boolean;
  /** The pin of the address before it was edited. The owner can keep it. */
  previousPin: Coordinates | null;
  /** The pin, or else the best estimate of where it belongs. */
  estimatedCenter: Coordinates;
  isPickerOpen: boolean;
  typeAddress: (address: string) => void;
  selectSuggestion: (suggestion: GeocodeResult) => void;
  openPicker: () => void;
  closePicker: () => void;
  /** `nearestAddress` fills an empty address. */
  confirmPin: (coordinates: Coordinates, nearestAddress?: string | null) => void;
}

/** Keeps the address and the pin in agreement: a new address needs a matched street or a pin that the owner sets. */
export function useAddressEditor(
  { address, coordinates }: AddressValues,
  onChange: (values: AddressValues) => void,
): AddressEditor {
  const origin = useOrigin();
  const [isTyping, setIsTyping] = useState(false);
  const [isPinManual, setIsPinManual] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [previousPin, setPreviousPin] = useState(coordinates);
  const [locality, setLocality] = useState<GeocodeResult | null>(null);

  // Until the first pause in typing, the debounced query is still empty and would list the main cities.
  const [debouncedAddress] = useDebounce(address, DEBOUNCE_MS);
  const isSearching = isTyping && [address, debouncedAddress].every((text) => text.trim().length >= MIN_QUERY_LENGTH);
  const search = useGeocodeQuery(address, { enabled: isSearching });
  const suggestions = isSearching ? (search.data?.slice(0, MAX_SUGGESTION_COUNT) ?? []) : [];
  const { lat, lng } = coordinates ?? suggestions[0] ?? previousPin ?? locality ?? origin;

  // A manual pin outlasts typing, unless the address then matches only places elsewhere.
  const isPinElsewhere =
    coordinates !== null && suggestions.length > 0 && !suggestions.some((result) => containsPin(result, coordinates));
  const clearPin = useEffectEvent(() => onChange({ address, coordinates: null }));
  useEffect(() => {
    if (isPinElsewhere) clearPin();
  }, [isPinElsewhere]);

  function finishSearch(values: AddressValues, isManual: boolean): void {
    Keyboard.dismiss();
    onChange(values);
    setPreviousPin(values.coordinates);
    setIsPinManual(isManual);
    setIsTyping(false);
    setIsPickerOpen(values.coordinates === null);
  }

  return {
    address,
    coordinates,
    suggestions,
    hasNoMatch: isSearching && search.isFetched && suggestions.length === 0 && !coordinates,
    previousPin: coordinates ? null : previousPin,
    estimatedCenter: { lat, lng },
    isPickerOpen,

    typeAddress(newAddress) {
      setIsTyping(true);
      onChange({ address: newAddress, coordinates: isPinManual ? coordinates : null });
    },

    selectSuggestion(suggestion) {
      const newAddress = chooseAddressText(address, suggestion);
      if (isPinManual && previousPin && containsPin(suggestion, previousPin)) {
        finishSearch({ address: newAddress, coordinates: previousPin }, true);
      } else if (suggestion.kind === "address") {
        finishSearch({ address: newAddress, coordinates: { lat: suggestion.lat, lng: suggestion.lng } }, false);
      } else {
        setLocality(suggestion);
        finishSearch({ address: newAddress, coordinates: null }, false);
      }
    },

    openPicker() {
      Keyboard.dismiss();
      setIsPickerOpen(true);
    },

    closePicker: () => setIsPickerOpen(false),

    confirmPin(pin, nearestAddress) {
      finishSearch({ address: hasText(address) ? address : (nearestAddress ?? ""), coordinates: pin }, isPickerOpen);
    },
  };
}
