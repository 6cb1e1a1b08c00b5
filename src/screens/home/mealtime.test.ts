import { getMealtime } from "./mealtime";

it.each([
  ["04:59", "lateNight"],
  ["05:00", "breakfast"],
  ["11:00", "lunch"],
  ["16:30", "dinner"],
  ["22:30", "lateNight"],
])("maps %s in Tirane to %s", (clockTime, expected) => {
  expect(getMealtime(new Date(`2027-07-10T${clockTime}:00+02:00`))).toBe(expected);
});
