import { apiMock } from "./apiMock";

/** Returns the query parameters of the GET requests that the app sent to `url`, oldest first. */
export function listRequestParams(url) {
  return apiMock.history.get.filter((request) => request.url === url).map((request) => request.params);
}
