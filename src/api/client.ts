import { type AxiosRequestConfig, create } from "axios";

import { REQUEST_TIMEOUT_MS } from "@/constants/limits";
import { synchronizeClock } from "@/utils/clock";

import { ApiError, hasErrorCode, toApiError } from "./errors";
import { expireSession, getSession, type Session, type Tokens, updateSessionTokens } from "./session";

// `indexes: null` repeats an array parameter as `category=a&category=b`.
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
  try {
    const { data, headers } = await httpClient.request<Data>(config);
    if (typeof headers.date === "string") synchronizeClock(new Date(headers.date));
    return data;
  } catch (error) {
    throw toApiError(error);
  }
}

async function refreshSession(session: Session): Promise<void> {
  try {
    const tokens = await sendRequest<Tokens>({
      method: "post",
      url: "/auth/refresh",
      data: { refreshToken: session.tokens.refreshToken },
      signal: session.abortController.signal,
    });
    await updateSessionTokens(session, tokens);
  } catch (error) {
    // Only a refusal signs the user out. After a timeout the refresh token is still valid.
    if (hasErrorCode(error, "unauthenticated")) await expireSession();
    throw error;
  } finally {
    session.pendingRefresh = null;
  }
}

function sendInSession<Data>(session: Session, config: AxiosRequestConfig): Promise<Data> {
  const headers = { Authorization: `Bearer ${session.tokens.accessToken}` };
  return sendRequest({ ...config, headers, signal: session.abortController.signal });
}

/** Sends `config` with the access token. On a 401 it refreshes the token once and retries. */
export async function sendAuthorizedRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
  const session = getSession();
  if (!session) throw new ApiError("unauthenticated");
  const sentTokens = session.tokens;
  try {
    return await sendInSession(session, config);
  } catch (error) {
    if (!hasErrorCode(error, "unauthenticated")) throw error;
    if (session.tokens === sentTokens) {
      session.pendingRefresh ??= refreshSession(session);
      await session.pendingRefresh;
    }
    return sendInSession(session, config);
  }
}
