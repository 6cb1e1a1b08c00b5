import { AxiosError, isAxiosError } from "axios";

import type { Schemas } from "./types";

export type ApiErrorCode = Schemas["ErrorCode"] | "timeout" | "network" | "cancelled";

const CODE_BY_AXIOS_CODE: Record<string, ApiErrorCode> = {
  [AxiosError.ECONNABORTED]: "timeout",
  [AxiosError.ETIMEDOUT]: "timeout",
  [AxiosError.ERR_CANCELED]: "cancelled",
};

/** A failed request. It holds no URL, body or server message, because those can contain user data. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
    readonly fieldErrors: Schemas["FieldError"][] = [],
  ) {
    super(`Request failed with code=${code} status=${status}`);
  }
}

export function toApiError(error: unknown): unknown {
  // Partial, because a proxy's error page is not an ErrorResponse.
  if (!isAxiosError<Partial<Schemas["ErrorResponse"]> | undefined>(error)) return error;
  if (!error.response) return new ApiError(CODE_BY_AXIOS_CODE[error.code ?? ""] ?? "network");
  const { data, status } = error.response;
  return new ApiError(data?.code ?? "service_unavailable", status, data?.fieldErrors);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
