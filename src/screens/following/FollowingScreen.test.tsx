import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { apiMock } from "@/testing/apiMock";
import { buildUser, GRILL, PIZZA } from "@/testing/factories";
import { createFakePushService } from "@/testing/fakePushService";
import { mockFollowRoutes } from "@/testing/followRoutesMock";
import { pressControl } from "@/testing/interactions";
import { renderApp, setOnline } from "@/testing/renderApp";

// Metro bundles the library's source. Jest resolves its CommonJS build, whose gesture callbacks are not worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

async function renderFollowing(initialIds, pushService = createFakePushService({ permission: "granted" })) {
  const followedIds = mockFollowRoutes(initialIds);
  await renderApp({ user: buildUser(), route: ["Following"], services: { pushService } });
  await screen.findByRole("button", { name: "Follow Grill" });
  return followedIds;
}

it("offers a guest to sign in", async () => {
  await renderApp({ route: ["Following"] });

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("suggests only the categories that are not followed", async () => {
  await renderFollowing([PIZZA.id]);

  expect(screen.queryByRole("button", { name: "Follow Pizza" })).not.toBeOnTheScreen();
});

it("follows a suggested category", async () => {
  const followedIds = await renderFollowing([]);

  await pressControl("Follow Grill");

  await screen.findByText("You’re following Grill");
  expect([...followedIds]).toEqual([GRILL.id]);
});

it("unfollows with the swipe action", async () => {
  const followedIds = await renderFollowing(["restaurant-1", PIZZA.id]);

  await pressControl("Unfollow Pizza");

  await waitFor(() => expect([...followedIds]).toEqual(["restaurant-1"]));
});

it("unfollows with the accessibility action", async () => {
  await renderFollowing(["restaurant-1"]);

  fireEvent(screen.getByText("Piceri Vatra"), "accessibilityAction", { nativeEvent: { actionName: "unfollow" } });

  expect(await screen.findByText("You’re not following anything yet")).toBeOnTheScreen();
});

it("follows again on Undo", async () => {
  const followedIds = await renderFollowing(["restaurant-1"]);
  await pressControl("Unfollow Piceri Vatra");
  await waitFor(() => expect(followedIds.size).toBe(0));

  await pressControl("Undo");

  await screen.findByText("Piceri Vatra");
  expect([...followedIds]).toEqual(["restaurant-1"]);
});

it("restores the row when unfollowing fails", async () => {
  await renderFollowing(["restaurant-1"]);
  apiMock.onDelete("/follows").reply(503);
  apiMock.onGet("/follows").reply(503);

  await pressControl("Unfollow Piceri Vatra");

  await screen.findByText(/Pjata is unavailable/);
  expect(await screen.findByText("Piceri Vatra")).toBeOnTheScreen();
});

it.each(["Follow Grill", "Unfollow Pizza"])("disables %s offline", async (name) => {
  await renderFollowing([PIZZA.id]);

  await setOnline(false);

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

it.each([
  ["undetermined", "requestPermission"],
  ["denied", "openSettings"],
])("offers to turn push on with permission=%s through %s", async (permission, expectedMethod) => {
  const pushService = createFakePushService({ permission });
  await renderFollowing([PIZZA.id], pushService);

  await userEvent.press(screen.getByText("Notifications are off"));

  await waitFor(() => expect(pushService[expectedMethod]).toHaveBeenCalled());
});
