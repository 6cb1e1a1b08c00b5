import { callPublicApi } from "./request";

/** A phone can have a connection without internet, such as a captive portal or no data credit. */
export async function checkServerReachable(): Promise<boolean> {
  const [result] = await Promise.allSettled([callPublicApi("get", "/health", {})]);
  return result.status === "fulfilled";
}
