import { useEffect, useReducer } from "react";

import { getCurrentTime } from "@/utils/clock";

/** Re-renders the caller every `intervalMs`, so call it in the smallest component that shows the time. */
export function useCurrentTime(intervalMs: number): Date {
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getCurrentTime();
}
