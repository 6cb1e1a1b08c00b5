import { focusManager, onlineManager, QueryClientProvider, QueryObserver } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { setApiUrl } from "@/api/client";
import { createQueryClient, queryScopes } from "@/api/queryClient";
import { FakeWebSocket } from "@/testing/FakeWebSocket";

import { useLiveUpdates } from "./useLiveUpdates";

const EVENT = { type: "offer_activated", offerId: "offer-1", restaurantId: "restaurant-1" };

let queryClient;

beforeEach(() => {
  jest.useFakeTimers();
  setApiUrl("https://api.test");
  focusManager.setFocused(true);
  queryClient = createQueryClient();
  renderHook(useLiveUpdates, {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
});

afterEach(() => jest.useRealTimers());

/** Subscribes to a query that has fresh data, and returns its query function. */
function observeQuery(queryKey = queryScopes.discovery) {
  const queryFn = jest.fn(async () => "refetched");
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: "initial" }).subscribe(() => {});
  return queryFn;
}

async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function openSocket() {
  FakeWebSocket.getLatest().emitOpen();
  await advanceTime(0);
}

async function emitEvent() {
  FakeWebSocket.getLatest().emitMessage(EVENT);
  await advanceTime(0);
}

function measureReconnectDelay() {
  const socket = FakeWebSocket.getLatest();
  const closedAt = Date.now();
  socket.emitClose();
  while (FakeWebSocket.getLatest() === socket && Date.now() - closedAt < 60_000) jest.advanceTimersByTime(500);
  return Date.now() - closedAt;
}

it("opens one socket at the API's /live route", () => {
  expect(FakeWebSocket.instances.map((socket) => socket.url)).toEqual(["wss://api.test/live"]);
});

it("closes a socket that opens after the app has left the foreground", async () => {
  act(() => focusManager.setFocused(false));

  await openSocket();

  expect(FakeWebSocket.getLatest().isClosed).toBe(true);
});

describe("while the socket is open", () => {
  beforeEach(openSocket);

  it.each([
    ["discovery", 1],
    ["owner", 1],
    ["reference", 0],
    ["account", 0],
  ])("an event refetches the %s scope %i times", async (scope, expectedCount) => {
    const queryFn = observeQuery(queryScopes[scope]);

    await emitEvent();

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  });

  it("an event only marks an unobserved query stale", async () => {
    const queryFn = jest.fn(async () => "offers");
    await queryClient.fetchQuery({ queryKey: queryScopes.discovery, queryFn });

    await emitEvent();

    expect(queryClient.getQueryState(queryScopes.discovery)).toMatchObject({ isInvalidated: true, dataUpdateCount: 1 });
  });

  it.each([
    [4999, 1],
    [5000, 2],
    [180_000, 2],
  ])("a burst of events has, after %i ms, refetched %i times", async (elapsedMs, expectedCount) => {
    const queryFn = observeQuery();

    for (let count = 0; count < 20; count++) await emitEvent();
    await advanceTime(elapsedMs);

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  });

  it("an event during a request refetches after that request has finished", async () => {
    const queryFn = observeQuery();
    queryFn.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, "outdated")));
    void queryClient.refetchQueries();

    await emitEvent();
    await advanceTime(1000);

    expect(queryClient.getQueryState(queryScopes.discovery)).toMatchObject({ data: "refetched", dataUpdateCount: 2 });
  });
});

describe("while the socket is down", () => {
  beforeEach(async () => {
    await openSocket();
    FakeWebSocket.getLatest().emitClose();
  });

  it.each([
    [59_999, 0],
    [60_000, 1],
    [120_000, 2],
  ])("polling has, after %i ms, refetched %i times", async (elapsedMs, expectedCount) => {
    const queryFn = observeQuery();

    await advanceTime(elapsedMs);

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  });

  it("a failed reconnection does not postpone the poll", async () => {
    const queryFn = observeQuery();
    await advanceTime(30_000);

    FakeWebSocket.getLatest().emitClose();
    await advanceTime(30_000);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it("a reconnection refetches once and stops the polling", async () => {
    const queryFn = observeQuery();
    await advanceTime(10_000);

    await openSocket();
    await advanceTime(180_000);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});

describe("the reconnect delay", () => {
  afterEach(() => Math.random.mockRestore());

  it.each([
    [0, [1000, 2000, 4000, 8000, 15_000, 15_000]],
    [1, [2000, 4000, 8000, 16_000, 30_000, 30_000]],
  ])("doubles up to its cap with a jitter of %i", (jitter, expectedDelays) => {
    jest.spyOn(Math, "random").mockReturnValue(jitter);

    expect(expectedDelays.map(measureReconnectDelay)).toEqual(expectedDelays);
  });

  it("resets after a successful connection", async () => {
    jest.spyOn(Math, "random").mockReturnValue(0);
    measureReconnectDelay();

    await openSocket();

    expect(measureReconnectDelay()).toBe(1000);
  });
});

describe.each([
  ["in the background", (isActive) => focusManager.setFocused(isActive)],
  ["offline", (isActive) => onlineManager.setOnline(isActive)],
])("%s", (_state, setActive) => {
  it("the socket closes and nothing polls", async () => {
    const queryFn = observeQuery();

    act(() => setActive(false));
    await advanceTime(180_000);

    expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true]);
    expect(queryFn).not.toHaveBeenCalled();
  });

  it("a return reconnects and refetches", async () => {
    const queryFn = observeQuery();
    act(() => setActive(false));

    act(() => setActive(true));
    await openSocket();

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});
