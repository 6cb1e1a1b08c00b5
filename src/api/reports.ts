import { hasErrorCode } from "./errors";
import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

export type ReportCreate = Schemas["ReportCreate"];

export async function createReport(body: ReportCreate): Promise<void> {
  try {
    await callPrivateApi("post", "/reports", { body });
  } catch (error) {
    // An earlier attempt with this id succeeded, and its response was lost.
    if (!hasErrorCode(error, "already_exists")) throw error;
  }
}
