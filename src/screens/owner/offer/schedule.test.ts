import { buildOffer } from "@/testing/factories";

import { isClosedAt } from "./closingTime";
import {
  DEFAULT_DURATIONS,
  listDurationOptions,
  moveEnd,
  resolveEndClockTime,
  resolveSchedule,
  restartSchedule,
} from "./schedule";

/** `day` is a day of March 2027, where 10 is a Wednesday. */
function buildTime(clockTime, day = 10) {
  return new Date(`2027-03-${String(day).padStart(2, "0")}T${clockTime}+01:00`);
}

function buildHours(...shifts) {
  return Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map((weekday) => [weekday, shifts]));
}

const HOURS = {
  regular: buildHours(["11:00", "23:00"]),
  split: buildHours(["18:00", "22:30"], ["12:00", "16:00"]),
  overnight: buildHours(["18:00", "02:00"]),
  continuous: buildHours(["00:00", "24:00"]),
  mondayOnly: { 0: [["11:00", "23:00"]] },
  unknown: {},
};

function buildSchedule(type, overrides = {}) {
  return { type, startsAt: null, endsAt: DEFAULT_DURATIONS[type], ...overrides };
}

describe("resolveSchedule", () => {
  it.each([
    ["daily", "regular", "12:00", buildTime("23:00")],
    ["daily", "regular", "09:00", buildTime("23:00")],
    ["daily", "regular", "23:30", buildTime("00:00", 11)],
    ["daily", "split", "12:30", buildTime("16:00")],
    ["daily", "split", "17:00", buildTime("22:30")],
    ["daily", "overnight", "19:00", buildTime("00:00", 11)],
    ["daily", "overnight", "01:00", buildTime("02:00")],
    ["daily", "unknown", "12:00", buildTime("00:00", 11)],
    ["last_minute", "regular", "12:00", buildTime("14:00")],
    ["last_minute", "regular", "22:15", buildTime("23:00")],
    ["last_minute", "overnight", "23:30", buildTime("01:30", 11)],
    ["last_minute", "continuous", "23:30", buildTime("01:30", 11)],
  ])("ends a default %s offer with %s hours from %s at %s", (type, hoursName, clockTime, expected) => {
    expect(resolveSchedule(buildSchedule(type), HOURS[hoursName], buildTime(clockTime)).end).toEqual(expected);
  });

  it("starts at the current minute and lasts exactly the chosen duration", () => {
    const schedule = buildSchedule("last_minute", { endsAt: 240 });

    expect(resolveSchedule(schedule, {}, buildTime("12:41:37"))).toEqual({
      start: buildTime("12:41"),
      end: buildTime("16:41"),
    });
  });

  it.each([
    ["daily", DEFAULT_DURATIONS.daily, "2027-11-01T00:00+01:00"],
    ["last_minute", 240, "2027-10-31T03:00+01:00"],
  ])("counts elapsed time for a %s offer when summer time ends", (type, endsAt, expected) => {
    const now = new Date("2027-10-31T00:00+02:00");

    expect(resolveSchedule(buildSchedule(type, { endsAt }), {}, now).end).toEqual(new Date(expected));
  });
});

describe("listDurationOptions", () => {
  const getOptionName = ({ limit, minutes }) => limit ?? minutes;

  it.each([
    ["last_minute", "regular", "12:00", [30, 60, 120, 240]],
    ["last_minute", "regular", "19:00", [30, 60, 120, "closing"]],
    ["last_minute", "regular", "22:15", [30, "closing"]],
    ["last_minute", "unknown", "23:00", [30, 60, 120, 240]],
    ["daily", "regular", "12:00", [60, 120, 240, "closing"]],
    ["daily", "overnight", "22:30", [60, "midnight"]],
  ])("lists the durations of a %s offer with %s hours at %s", (type, hoursName, clockTime, expected) => {
    const options = listDurationOptions(buildSchedule(type), HOURS[hoursName], buildTime(clockTime));

    expect(options.map(getOptionName)).toEqual(expected);
  });

  it("selects the closing time when it shortens the chosen duration", () => {
    const options = listDurationOptions(buildSchedule("last_minute"), HOURS.regular, buildTime("22:15"));

    expect(options.filter((option) => option.isSelected).map(getOptionName)).toEqual(["closing"]);
  });

  it("omits the durations that have already elapsed", () => {
    const schedule = buildSchedule("last_minute", { startsAt: buildTime("12:00").toISOString() });

    expect(listDurationOptions(schedule, {}, buildTime("13:10")).map(getOptionName)).toEqual([120, 240]);
  });
});

it.each([
  ["regular", "23:00", false],
  ["regular", "23:01", true],
  ["split", "17:00", true],
  ["overnight", "01:00", false],
  ["continuous", "00:00", false],
  ["mondayOnly", "14:00", true],
  ["unknown", "03:00", false],
])("with %s hours at %s, isClosedAt returns %s", (hoursName, clockTime, expected) => {
  expect(isClosedAt(HOURS[hoursName], buildTime(clockTime))).toBe(expected);
});

it.each([
  ["15:00", buildTime("15:00")],
  ["11:00", buildTime("11:00")],
  ["00:00", buildTime("00:00", 11)],
  ["01:30", buildTime("01:30", 11)],
])("resolves an end of %s for a start at noon to %s", (clockTime, expected) => {
  expect(resolveEndClockTime(buildTime("12:00"), clockTime)).toEqual(expected);
});

it.each([
  ["keeps a duration", 60, buildTime("18:00"), 60],
  [
    "keeps a clock time on another day",
    buildTime("15:00").toISOString(),
    buildTime("12:00", 12),
    buildTime("15:00", 12).toISOString(),
  ],
  ["resets an end that it passes", buildTime("15:00").toISOString(), buildTime("18:00"), DEFAULT_DURATIONS.daily],
])("moving the start %s", (_name, endsAt, start, expected) => {
  expect(moveEnd(buildSchedule("daily", { endsAt }), start)).toBe(expected);
});

it.each([
  ["last_minute", "12:00", 90],
  ["daily", "12:00", buildTime("15:00").toISOString()],
  ["daily", "16:00", DEFAULT_DURATIONS.daily],
])("restarts last week's %s offer at %s with endsAt=%s", (type, clockTime, endsAt) => {
  const offer = buildOffer({
    type,
    startsAt: buildTime("13:30", 3).toISOString(),
    endsAt: buildTime("15:00", 3).toISOString(),
  });

  expect(restartSchedule(offer, buildTime(clockTime))).toEqual({ type, startsAt: null, endsAt });
});
