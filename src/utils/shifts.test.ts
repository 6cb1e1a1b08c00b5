import { addSecondShift, findUsualShifts, isAllDay, isOvernight, mergeShifts } from "./shifts";

function parseShifts(text) {
  return text.split(" ").map((shift) => shift.split("-"));
}

it.each([
  ["18:00", "02:00", true],
  ["09:00", "09:00", true],
  ["10:00", "00:00", false],
  ["08:00", "24:00", false],
  ["12:00", "16:00", false],
])("isOvernight for %s to %s is %s", (open, close, expected) => {
  expect(isOvernight([open, close])).toBe(expected);
});

it.each([
  ["00:00-24:00", true],
  ["00:00-00:00", true],
  ["08:00-24:00", false],
  ["00:00-12:00", false],
])("isAllDay for %s is %s", (shifts, expected) => {
  expect(isAllDay(parseShifts(shifts))).toBe(expected);
});

it.each([
  ["12:00-22:30", "12:00-16:00 18:00-22:30"],
  ["10:00-02:00", "10:00-16:00 18:00-02:00"],
  ["07:00-15:00", "07:00-15:00 18:00-22:00"],
  ["18:00-02:00", "12:00-15:00 18:00-02:00"],
])("addSecondShift turns %s into %s", (shift, expected) => {
  expect(addSecondShift(shift.split("-"))).toEqual(parseShifts(expected));
});

it("mergeShifts spans from the first opening to the last closing", () => {
  expect(mergeShifts(parseShifts("12:00-16:00 18:00-22:30"))).toEqual(["12:00", "22:30"]);
});

it("findUsualShifts skips closed days", () => {
  expect(findUsualShifts({ 0: [], 1: [["11:00", "23:00"]] })).toEqual([["11:00", "23:00"]]);
});
