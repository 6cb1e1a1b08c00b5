import { formatCountdown } from "./formatCountdown";

it.each([
  [14_400_000, "04:00:00"],
  [2_932_000, "00:48:52"],
  [59_001, "00:01:00"],
  [1, "00:00:01"],
  [-1500, "00:00:00"],
])("formats %i ms as %s", (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
