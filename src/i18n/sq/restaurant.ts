import type { restaurant as en } from "../en/restaurant";

export const restaurant: typeof en = {};
