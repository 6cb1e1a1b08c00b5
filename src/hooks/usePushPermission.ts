import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryScopes } from "@/api/queryClient";
import { useServices } from "@/contexts/ServicesContext";
import type { PushPermission, PushRegistration } from "@/services/push/types";
import { useIsSignedIn } from "@/stores/authStore";
import { showErrorToast } from "@/stores/toastStore";

// Device state is neither persisted nor cleared at sign-out.
const PERMISSION_KEY = ["device", "pushPermission"];
// Cleared at sign-out, so that the next sign-in registers again.
export const PUSH_REGISTRATION_KEY = [...queryScopes.account, "pushRegistration"];

interface PushPermissionState {
  /** Undefined until the system has answered. Rechecked on each return to the app. */
  permission: PushPermission | undefined;
  /** This phone's token, once a user is signed in and the permission is granted. */
  registration: PushRegistration | undefined;
  /** Shows the system prompt or, after a denial, opens the system settings. */
  enablePush: () => void;
  openSettings: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();

  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushService.getPermission(),
    networkMode: "always",
    refetchOnWindowFocus: "always",
  });
  const { data: registration } = useQuery({
    queryKey: PUSH_REGISTRATION_KEY,
    queryFn: () => pushService.register(),
    enabled: isSignedIn && permission === "granted",
    staleTime: Infinity,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushService.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(PERMISSION_KEY, answer),
    onError: showErrorToast,
  });

  function openSettings(): void {
    pushService.openSettings().catch(showErrorToast);
  }

  function enablePush(): void {
    if (permission === "denied") openSettings();
    else requestPermission();
  }

  return { permission, registration, enablePush, openSettings };
}
