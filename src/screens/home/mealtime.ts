import { formatClockTime } from "@/utils/tiraneTime";

export function getMealtime(now: Date): "breakfast" | "lunch" | "dinner" | "lateNight" {
  const clockTime = formatClockTime(now);
  if (clockTime < "05:00" || clockTime >= "22:30") return "lateNight";
  if (clockTime < "11:00") return "breakfast";
  return clockTime < "16:30" ? "lunch" : "dinner";
}
