import { useMutation, type UseMutationResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import type { Coordinates } from "@/constants/geography";
import { hasLocationPermission, type PositionResult, requestPosition } from "@/services/location/deviceLocation";
import { showToast } from "@/stores/toastStore";

const PERMISSION_KEY = ["device", "locationPermission"];

/** Returns whether the app may read the position, rechecked on each return to the app. Undefined until known. */
export function useLocationPermission(): boolean | undefined {
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: hasLocationPermission, networkMode: "always", staleTime: 0 })
    .data;
}

/** Asks for the permission if needed, then for the position. */
export function useRequestPositionMutation(): UseMutationResult<PositionResult, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestPosition,
    onSuccess: ({ status }) => queryClient.setQueryData(PERMISSION_KEY, status !== "denied"),
  });
}

/** Serves a "Use my location" control: `locateDevice` calls `onFound`, or explains the failure in a toast. */
export function useLocateDevice(onFound: (coordinates: Coordinates) => void): {
  locateDevice: () => void;
  isLocating: boolean;
} {
  const { t } = useTranslation();
  const { mutate, isPending } = useRequestPositionMutation();

  function handleResult(result: PositionResult): void {
    if (result.status === "found") return onFound(result.coordinates);
    const settingsAction = { label: t("common.openSettings"), onPress: () => void Linking.openSettings() };
    showToast({
      tone: "info",
      message: t(`location.failures.${result.status}`),
      action: result.status === "denied" ? settingsAction : undefined,
    });
  }

  return { locateDevice: () => mutate(undefined, { onSuccess: handleResult }), isLocating: isPending };
}
