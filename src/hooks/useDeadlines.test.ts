import { act, renderHook } from "@testing-library/react-native";

import { returnToApp } from "@/testing/returnToApp";
import { getCurrentTime } from "@/utils/clock";

import { useHasPassed, useUnexpiredOffers } from "./useDeadlines";

const HOUR_MS = 60 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildDeadline(delayMs) {
  return new Date(getCurrentTime().getTime() + delayMs).toISOString();
}

it.each([
  [HOUR_MS - 1, false],
  [HOUR_MS, true],
])("after %i ms, reports a deadline in one hour with hasPassed=%s", async (elapsedMs, expected) => {
  const { result } = renderHook(useHasPassed, { initialProps: buildDeadline(HOUR_MS) });

  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

  expect(result.current).toBe(expected);
});

it("notices a deadline that passed while timers were paused in the background", async () => {
  const { result } = renderHook(useHasPassed, { initialProps: buildDeadline(1000) });
  jest.setSystemTime(Date.now() + HOUR_MS);

  await returnToApp();

  expect(result.current).toBe(true);
});

it("drops only the offers that have expired", async () => {
  const offers = [-1000, 1000, 2000].map((delayMs) => ({ endsAt: buildDeadline(delayMs) }));
  const { result } = renderHook(useUnexpiredOffers, { initialProps: offers });

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(result.current).toEqual([offers[2]]);
});
