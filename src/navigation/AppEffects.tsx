import { useAccountSync } from "@/hooks/useAccountSync";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { useOriginRefresh } from "@/hooks/useOriginRefresh";
import { usePushNotifications } from "@/hooks/usePushNotifications";
import { useSessionExpiryNotice } from "@/hooks/useSessionExpiryNotice";

/** Runs the subscriptions that last from the end of onboarding until the app closes. */
export function AppEffects(): null {
  useOriginRefresh();
  useLiveUpdates();
  useAccountSync();
  usePushNotifications();
  useSessionExpiryNotice();
  return null;
}
