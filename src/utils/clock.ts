// The Date header has a resolution of one second, so smaller differences are noise that would make a countdown jump.
const OFFSET_TOLERANCE_MS = 2000;

let serverOffsetMs: number | null = null;

/** Corrects the clock from a response's Date header. The header rounds down, so the clock never runs ahead. */
export function synchronizeClock(serverTime: Date): void {
  const offsetMs = serverTime.getTime() - Date.now();
  if (serverOffsetMs === null || Math.abs(offsetMs - serverOffsetMs) > OFFSET_TOLERANCE_MS) {
    serverOffsetMs = offsetMs;
  }
}

/** Returns the server's time, or the phone's before the first response. */
export function getCurrentTime(): Date {
  return new Date(Date.now() + (serverOffsetMs ?? 0));
}
