import type { form as en } from "../en/form";

export const form: typeof en = {};
