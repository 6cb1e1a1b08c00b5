import { useEffect, useMemo, useReducer } from "react";
import { AppState } from "react-native";

import { getCurrentTime } from "@/utils/clock";

// Bounds the error after a clock correction, and stays below the delay at which a timer overflows.
const MAX_DELAY_MS = 60_000;

/** Returns the latest of the ISO `deadlines` that has passed, in epoch ms, and re-renders when the next one passes. */
export function useLastPassedDeadline(deadlines: string[]): number {
  const [renderCount, requestRender] = useReducer((count: number) => count + 1, 0);
  const now = getCurrentTime().getTime();
  const times = deadlines.map(Date.parse);
  const nextTime = Math.min(...times.filter((time) => time > now));

  useEffect(() => {
    if (nextTime === Infinity) return;
    const timer = setTimeout(requestRender, Math.min(nextTime - getCurrentTime().getTime(), MAX_DELAY_MS));
    // Timers pause while the app is in the background.
    const subscription = AppState.addEventListener("change", requestRender);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [nextTime, renderCount]);

  return Math.max(...times.filter((time) => time <= now));
}

/** Drops each offer at the moment that it ends, without a request. */
export function useUnexpiredOffers<Offer extends { endsAt: string }>(offers: Offer[] | undefined): Offer[] {
  const lastEnd = useLastPassedDeadline(offers?.map((offer) => offer.endsAt) ?? []);
  return useMemo(() => offers?.filter((offer) => Date.parse(offer.endsAt) > lastEnd) ?? [], [offers, lastEnd]);
}

/** Returns whether the ISO `deadline` has passed, and re-renders when it does. */
export function useHasPassed(deadline: string): boolean {
  return useLastPassedDeadline([deadline]) !== -Infinity;
}
