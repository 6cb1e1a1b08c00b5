import type { offerEditor as en } from "../en/offerEditor";

export const offerEditor: typeof en = {};
