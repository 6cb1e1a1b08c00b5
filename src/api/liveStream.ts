import {
  distinctUntilChanged,
  filter,
  interval,
  map,
  merge,
  Observable,
  of,
  type OperatorFunction,
  pipe,
  repeat,
  share,
  startWith,
  switchMap,
  tap,
  throttleTime,
  timer,
} from "rxjs";

import { httpClient } from "./client";

const THROTTLE_MS = 5000;
const POLL_INTERVAL_MS = 60_000;
const BASE_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type SocketSignal = "open" | "message" | "close";

/** "change" reports an event. "resync" says that events may have been missed. */
export type RefetchReason = "change" | "resync";

function observeConnection(): Observable<SocketSignal> {
  return new Observable((subscriber) => {
    const socket = new WebSocket(httpClient.getUri({ url: "/live" }).replace(/^http/, "ws"));
    socket.onopen = () => subscriber.next("open");
    socket.onmessage = () => subscriber.next("message");
    // A failed connection also ends with a close event.
    socket.onclose = () => {
      subscriber.next("close");
      subscriber.complete();
    };
    return () => {
      socket.close();
      // Android ignores close() while the socket is connecting, and opens it anyway.
      socket.onopen = () => socket.close();
    };
  });
}

// The jitter spreads the reconnections of all phones after a server restart.
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

function observeReconnectingSocket(): Observable<SocketSignal> {
  let failureCount = 0;
  return observeConnection().pipe(
    tap((signal) => {
      if (signal === "open") failureCount = 0;
    }),
    repeat({ delay: () => timer(getReconnectDelayMs(failureCount++)) }),
    share(),
  );
}

function throttleRefetches(reason: RefetchReason): OperatorFunction<unknown, RefetchReason> {
  return pipe(
    throttleTime(THROTTLE_MS, undefined, { leading: true, trailing: true }),
    map(() => reason),
  );
}

/** Holds /live open while subscribed. Emits on events, on each connection, and every 60 s while it is down. */
export function observeRefetchReasons(): Observable<RefetchReason> {
  const signals = observeReconnectingSocket();
  const changes = signals.pipe(
    filter((signal) => signal === "message"),
    throttleRefetches("change"),
  );
  const resyncs = signals.pipe(
    map((signal) => signal !== "close"),
    startWith(false),
    distinctUntilChanged(),
    switchMap((isOpen) => (isOpen ? of(0) : interval(POLL_INTERVAL_MS))),
    throttleRefetches("resync"),
  );
  return merge(changes, resyncs);
}
