import MockAdapter from "axios-mock-adapter";

import { httpClient } from "@/api/client";

import { buildPage, GRILL, PIZZA } from "./factories";

/** Answers the app's HTTP requests. A test's handler replaces the default one for the same route. */
export const apiMock = new MockAdapter(httpClient);

export function resetApiMock() {
  apiMock.reset();
  apiMock.onGet("/health").reply(200, { status: "ok" });
  apiMock.onGet("/categories").reply(200, [PIZZA, GRILL]);
  apiMock.onGet("/geocode/reverse").reply(200, { label: "Blloku, Tiranë", address: null, isOutsideCoverage: false });
  apiMock.onGet("/follows").reply(200, { restaurants: [], categories: [] });
  apiMock.onGet("/notifications/unread-count").reply(200, { unreadCount: 0 });
  for (const path of ["/geocode", "/map-pins", "/me/restaurants"]) apiMock.onGet(path).reply(200, []);
  for (const path of ["/offers", "/restaurants", "/menu-items", "/notifications"]) {
    apiMock.onGet(path).reply(200, buildPage());
  }
}

/** Returns the JSON bodies that the app sent to `url` with `method`, oldest first. */
export function listRequestBodies(method, url) {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? "null"));
}
