import type { menuEditor as en } from "../en/menuEditor";

export const menuEditor: typeof en = {};
