import { useAuthStore } from "@/stores/authStore";
import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { buildErrorResponse, buildUser } from "@/testing/factories";
import { createMemoryTokenStorage } from "@/testing/memoryTokenStorage";
import { getCurrentTime } from "@/utils/clock";

import { listCategories } from "./categories";
import { endSession, restoreSession } from "./session";
import { getUser } from "./user";

const UNAUTHENTICATED = buildErrorResponse("unauthenticated");
const NEW_TOKENS = { accessToken: "valid", refreshToken: "refresh-2" };

let tokenStorage;

beforeEach(async () => {
  tokenStorage = createMemoryTokenStorage({ accessToken: "expired", refreshToken: "refresh-1" });
  await restoreSession(tokenStorage);
  apiMock
    .onGet("/me")
    .reply(({ headers }) => (headers.Authorization === "Bearer valid" ? [200, buildUser()] : [401, UNAUTHENTICATED]));
  apiMock.onPost("/auth/refresh").reply(200, NEW_TOKENS);
});

it("shares one refresh between three requests that get a 401", async () => {
  await Promise.all([getUser(), getUser(), getUser()]);

  expect(listRequestBodies("post", "/auth/refresh")).toEqual([{ refreshToken: "refresh-1" }]);
});

it("stores the refreshed tokens", async () => {
  await getUser();

  expect(JSON.parse(await tokenStorage.loadTokens())).toEqual(NEW_TOKENS);
});

it("signs out when the refresh is refused", async () => {
  apiMock.onPost("/auth/refresh").reply(401, UNAUTHENTICATED);

  await expect(getUser()).rejects.toMatchObject({ code: "unauthenticated" });

  expect(useAuthStore.getState().isSignedIn).toBe(false);
});

it("stays signed in when the refresh times out", async () => {
  apiMock.onPost("/auth/refresh").timeout();

  await expect(getUser()).rejects.toMatchObject({ code: "timeout" });

  expect(useAuthStore.getState().isSignedIn).toBe(true);
});

it("refreshes again after a lost refresh response", async () => {
  apiMock.onPost("/auth/refresh").networkError();
  await expect(getUser()).rejects.toMatchObject({ code: "network" });
  apiMock.onPost("/auth/refresh").reply(200, NEW_TOKENS);

  await expect(getUser()).resolves.toEqual(buildUser());
});

it("aborts a request in flight at sign-out", async () => {
  apiMock.onGet("/me").reply(async () => {
    await endSession();
    return [200, buildUser()];
  });

  await expect(getUser()).rejects.toMatchObject({ code: "cancelled" });
});

it("sends no token to a public route", async () => {
  await listCategories();

  expect(apiMock.history.get[0].headers.Authorization).toBeUndefined();
});

it("reports a proxy's error page as service_unavailable", async () => {
  apiMock.onGet("/categories").reply(502, "<html>Bad Gateway</html>");

  await expect(listCategories()).rejects.toMatchObject({ code: "service_unavailable", fieldErrors: [] });
});

it("corrects the clock from the Date header", async () => {
  apiMock.onGet("/categories").reply(200, [], { date: "Sat, 10 Jul 2027 22:30:00 GMT" });

  await listCategories();

  expect(getCurrentTime().toISOString()).toMatch(/^2027-07-10T22:30/);
});
