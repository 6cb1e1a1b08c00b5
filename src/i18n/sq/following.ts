import type { following as en } from "../en/following";

export const following: typeof en = {};
