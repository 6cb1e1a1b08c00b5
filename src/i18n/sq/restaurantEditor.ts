import type { restaurantEditor as en } from "../en/restaurantEditor";

export const restaurantEditor: typeof en = {};
