import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { endSession } from "@/api/session";
import { TIRANA } from "@/constants/geography";
import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { buildChatMessage, mockChatRoutes } from "@/testing/chatRoutesMock";
import { deferReply } from "@/testing/deferReply";
import {
  addMinutesToNow,
  buildErrorResponse,
  buildOffer,
  buildPage,
  buildRestaurant,
  buildUser,
} from "@/testing/factories";
import { fillInput, pressControl } from "@/testing/interactions";
import { mockOwnerReads } from "@/testing/ownerApiMock";
import { navigateTo, renderApp, setOnline } from "@/testing/renderApp";
import { completeSignIn } from "@/testing/signIn";

const WELCOME = "What are you hungry for?";
const REPLY = "Here you go.";

async function renderAssistant(userOverrides = {}, params = undefined) {
  await renderApp({ user: buildUser(userOverrides), route: ["Assistant", params] });
  await screen.findByRole("button", { name: "Lunch under 500 L" });
}

async function sendMessage(text) {
  await fillInput("Message", text);
  await pressControl("Send");
}

beforeEach(() => void mockChatRoutes());

describe("access", () => {
  it("opens the chat when a guest signs in", async () => {
    await renderApp({ route: ["Assistant"] });
    await pressControl("Sign in");

    await completeSignIn();

    expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  });

  it("shows the next account none of the previous account's messages", async () => {
    mockChatRoutes([buildChatMessage({ text: "private reply" })]);
    apiMock.onPost("/chat").timeout();
    await renderAssistant();
    await sendMessage("private question");
    await act(endSession);
    mockChatRoutes();
    await pressControl("Sign in");

    await completeSignIn(buildUser({ id: "user-2" }));

    await screen.findByText(WELCOME);
    expect(screen.queryByText(/private/)).not.toBeOnTheScreen();
  });

  it.each([
    ["Allow", 1, ""],
    ["Not now", 0, "byrek"],
  ])("follows the consent answer %s", async (answer, expectedRequestCount, expectedText) => {
    await renderAssistant({ hasAiConsent: false });
    await sendMessage("byrek");

    await pressControl(answer);

    await waitFor(() => expect(screen.getByLabelText("Message")).toHaveDisplayValue(expectedText));
    expect(listRequestBodies("post", "/chat")).toHaveLength(expectedRequestCount);
  });

  it("keeps the thread and disables sending offline", async () => {
    mockChatRoutes([buildChatMessage()]);
    await renderAssistant();
    await fillInput("Message", "byrek");

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });
});

describe("sending", () => {
  it("sends a suggestion with the origin", async () => {
    await renderAssistant();

    await pressControl("Lunch under 500 L");

    await screen.findByText(REPLY);
    expect(listRequestBodies("post", "/chat")).toMatchObject([{ text: "Lunch under 500 L", ...TIRANA.coordinates }]);
  });

  it("shows the message and a typing indicator before the reply", async () => {
    deferReply(apiMock.onPost("/chat"));
    await renderAssistant();

    await sendMessage("byrek");

    expect(await screen.findByLabelText("The assistant is typing")).toBeOnTheScreen();
    expect(screen.getByText("byrek")).toBeOnTheScreen();
  });

  it.each(["<script>alert(1)</script>", "{{count}} $t(common.back)"])("shows %s as typed", async (text) => {
    await renderAssistant();

    await sendMessage(text);

    await screen.findByText(REPLY);
    expect(screen.getByLabelText(`You: ${text}`)).toHaveTextContent(text);
  });

  it("accepts 2,000 code points", async () => {
    await renderAssistant();

    await sendMessage("🍕".repeat(2000));

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it("refuses 2,001 characters", async () => {
    await renderAssistant();

    await fillInput("Message", "ë".repeat(2001));

    expect(screen.getByText("Shorten this to 2000 characters or fewer.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("sends the restaurant that the owner switched to", async () => {
    mockOwnerReads({ restaurants: [buildRestaurant(), buildRestaurant({ id: "restaurant-2", name: "Zgara" })] });
    await renderAssistant({ role: "owner" }, { restaurantId: "restaurant-2" });
    await pressControl(/Posting for Zgara/);
    await pressControl(/Piceri Vatra/, "radio");

    await pressControl("Add a dish");

    await screen.findByText(REPLY);
    expect(listRequestBodies("post", "/chat")).toMatchObject([{ restaurantId: "restaurant-1" }]);
  });
});

describe("a failed message", () => {
  it("is retried with the same id", async () => {
    apiMock.onPost("/chat").timeout();
    await renderAssistant();
    await sendMessage("byrek");
    mockChatRoutes();

    await pressControl("Retry");

    await screen.findByText(REPLY);
    const [firstBody, secondBody] = listRequestBodies("post", "/chat");
    expect(secondBody).toEqual(firstBody);
    expect(screen.getAllByText("byrek")).toHaveLength(1);
  });

  it("stays when a later message succeeds", async () => {
    apiMock.onPost("/chat").timeout();
    await renderAssistant();
    await sendMessage("byrek");
    mockChatRoutes();

    await sendMessage("qofte");

    await screen.findByText(REPLY);
    expect(screen.getByText("byrek")).toBeOnTheScreen();
  });

  it("returns to the composer after the text already typed", async () => {
    apiMock.onPost("/chat").timeout();
    await renderAssistant();
    await sendMessage("byrek");
    await fillInput("Message", "qofte");

    await pressControl("Edit message");

    expect(screen.getByLabelText("Message")).toHaveProp("value", "qofte\nbyrek");
  });

  it("appears once when the history shows that the server stored it", async () => {
    const storeExchange = mockChatRoutes();
    apiMock.onPost("/chat").timeout();
    await renderAssistant();
    await sendMessage("byrek");
    storeExchange(listRequestBodies("post", "/chat")[0]);
    await navigateTo("Home");

    await navigateTo("Assistant");

    await screen.findByText(REPLY);
    expect(screen.getAllByText("byrek")).toHaveLength(1);
  });

  it.each([
    ["model_not_configured", /The assistant isn’t switched on yet/],
    ["model_failed", /didn’t give a usable answer/],
  ])("names the cause %s", async (code, expectedMessage) => {
    apiMock.onPost("/chat").reply(503, buildErrorResponse(code));
    await renderAssistant();

    await sendMessage("byrek");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("history", () => {
  it("loads the older page at the end of the list", async () => {
    const newestPage = buildPage([buildChatMessage()], "cursor-1");
    const olderPage = buildPage([buildChatMessage({ text: "An older reply" })]);
    apiMock.onGet("/chat").reply(({ params }) => [200, params.cursor === "cursor-1" ? olderPage : newestPage]);
    await renderAssistant();

    fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");

    expect(await screen.findByText("An older reply")).toBeOnTheScreen();
  });

  it("loads on Retry after a failure", async () => {
    apiMock.onGet("/chat").reply(503, buildErrorResponse("service_unavailable"));
    await renderApp({ user: buildUser(), route: ["Assistant"] });
    await screen.findByText("That didn’t load");
    mockChatRoutes([buildChatMessage()]);

    await pressControl("Retry");

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it("marks an offer that has ended since the reply", async () => {
    mockChatRoutes([buildChatMessage({ offers: [buildOffer({ endsAt: addMinutesToNow(-1) })] })]);

    await renderAssistant();

    expect(screen.getByRole("button", { name: /Pizza Margherita/ })).toHaveTextContent(/Ended/);
  });

  it("is cleared after confirmation", async () => {
    mockChatRoutes([buildChatMessage()]);
    await renderAssistant();
    await pressControl("Clear history");

    await pressControl("Clear chat");

    expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
    expect(listRequestBodies("delete", "/chat")).toHaveLength(1);
  });

  it("reports a reply", async () => {
    mockChatRoutes([buildChatMessage({ id: "message-1" })]);
    apiMock.onPost("/reports").reply(201, {});
    await renderAssistant();
    await pressControl("Report this reply");
    await pressControl("Offensive", "radio");

    await pressControl("Send report");

    await screen.findByText("Thank you. We’ll look into it.");
    expect(listRequestBodies("post", "/reports")).toMatchObject([
      { targetType: "chat_message", targetId: "message-1" },
    ]);
  });
});
