import { formatClockTime, getDayOffset, getWeekdayIndex, resolveClockTime } from "./tiraneTime";

it.each([
  ["2027-01-10T14:00:00Z", "15:00"],
  ["2027-07-10T22:30:00Z", "00:30"],
])("formats %s on the Tirane wall clock", (instant, expected) => {
  expect(formatClockTime(instant)).toBe(expected);
});

it.each([
  ["2027-01-10T08:00:00Z", "15:00", 0, "2027-01-10T14:00:00.000Z"],
  ["2027-07-10T22:30:00Z", "15:00", 0, "2027-07-11T13:00:00.000Z"],
  ["2027-10-30T22:00:00Z", "00:00", 1, "2027-10-31T23:00:00.000Z"],
  ["2027-01-10T08:00:00Z", "24:00", 0, "2027-01-10T23:00:00.000Z"],
])("resolves the day of %s at %s with dayOffset=%i", (day, clockTime, dayOffset, expected) => {
  expect(resolveClockTime(day, clockTime, dayOffset).toISOString()).toBe(expected);
});

it("starts a new day at Tirane midnight", () => {
  expect(getDayOffset("2027-07-10T22:30:00Z", new Date("2027-07-10T21:30:00Z"))).toBe(1);
});

it("numbers Monday as 0", () => {
  expect(getWeekdayIndex("2027-07-11T22:30:00Z")).toBe(0);
});
