import type { scan as en } from "../en/scan";

export const scan: typeof en = {};
