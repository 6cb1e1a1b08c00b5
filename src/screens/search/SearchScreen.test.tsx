import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { setRadiusKm } from "@/stores/locationStore";
import { addRecentSearch } from "@/stores/recentSearchesStore";
import { apiMock } from "@/testing/apiMock";
import {
  addMinutesToNow,
  buildErrorResponse,
  buildMenuItem,
  buildOffer,
  buildPage,
  buildRestaurant,
  GRILL,
  PIZZA,
} from "@/testing/factories";
import { buildPin, mockMapPins } from "@/testing/mapPins";
import { navigateTo, renderApp, setOnline } from "@/testing/renderApp";
import { listRequestParams } from "@/testing/requestParams";

const buildText = (text) => ({ sq: text, en: text });
const OFFER = buildOffer({ title: buildText("Pica Vatra"), menuItemId: "menu-item-1" });
const MENU_ITEM = buildMenuItem({ name: buildText("Pica Diavola") });

const getField = () => screen.getByPlaceholderText(/^Search a/);
const listSearchParams = (url) => listRequestParams(url).filter((params) => params.q);

/** Answers requests that have `q` with `pages`. Home's own lists stay empty. */
function mockResults(url, ...pages) {
  apiMock.onGet(url).reply(({ params }) => {
    const index = Number(params.cursor ?? 0);
    return [200, params.q ? buildPage(pages[index], pages[index + 1] ? String(index + 1) : null) : buildPage()];
  });
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function startSearch(text) {
  await renderApp({ route: ["Search"] });
  fireEvent.changeText(getField(), text);
}

async function loadResults() {
  await startSearch("pica");
  await screen.findByText("Pica Diavola");
}

beforeEach(() => {
  mockResults("/offers", [OFFER]);
  mockResults("/menu-items", [MENU_ITEM]);
});

describe("dish results", () => {
  it("lists every page of offers, then every page of menu items", async () => {
    mockResults("/offers", [OFFER], [buildOffer({ title: buildText("Pica Tono") })]);
    mockResults("/menu-items", [MENU_ITEM], [buildMenuItem({ name: buildText("Pica Verde") })]);

    await startSearch("pica");

    await screen.findByText("Pica Verde");
    expect(screen.getAllByText(/^(Pica|On) /).map((text) => text.props.children)).toEqual([
      "On offer",
      "Pica Vatra",
      "Pica Tono",
      "On menus",
      "Pica Diavola",
      "Pica Verde",
    ]);
  });

  it("does not repeat a menu item that is listed as an offer", async () => {
    mockResults("/menu-items", [buildMenuItem({ id: OFFER.menuItemId, name: OFFER.title }), MENU_ITEM]);

    await loadResults();

    expect(screen.getAllByText("Pica Vatra")).toHaveLength(1);
  });

  it("requests one menu item per restaurant only while there is no text", async () => {
    await renderApp({ route: ["Search"] });
    await pressControl("button", "Grill");

    fireEvent.changeText(getField(), "pica");

    await screen.findByText("Pica Diavola");
    expect(listRequestParams("/menu-items").filter((params) => params.category)).toMatchObject([
      { onePerRestaurant: true },
      { onePerRestaurant: false, q: "pica" },
    ]);
  });

  it("omits an offer that has ended", async () => {
    mockResults("/offers", [{ ...OFFER, endsAt: addMinutesToNow(-1) }]);

    await loadResults();

    expect(screen.queryByText("Pica Vatra")).not.toBeOnTheScreen();
  });

  it("shows the same search on the map", async () => {
    mockMapPins([buildPin({ lat: 41.328 })]);
    await loadResults();

    await pressControl("button", "Map");

    expect(await screen.findByLabelText("Piceri Vatra")).toBeOnTheScreen();
    expect(listRequestParams("/map-pins")).toMatchObject([{ q: "pica", target: "dish", radius: 5, lat: 41.3275 }]);
  });
});

describe("typing", () => {
  it("sends one trimmed query for a burst of keystrokes", async () => {
    await renderApp({ route: ["Search"] });

    for (const text of ["p", "pi", "pica "]) fireEvent.changeText(getField(), text);

    await screen.findByText("Pica Vatra");
    expect(listSearchParams("/offers")).toMatchObject([{ q: "pica" }]);
  });

  it("aborts the request for text that has changed", async () => {
    const signals = {};
    apiMock.onGet("/offers").reply(({ params, signal }) => new Promise(() => (signals[params.q] = signal)));
    await startSearch("pi");
    await waitFor(() => expect(signals.pi).toBeDefined());

    fireEvent.changeText(getField(), "pica");

    await waitFor(() => expect(signals.pica?.aborted).toBe(false));
    expect(signals.pi.aborted).toBe(true);
  });
});

describe("filters", () => {
  it.each([
    ["radio", ["1 km"], { radius: 1 }],
    ["radio", ["Last-minute"], { type: "last_minute" }],
    ["radio", ["400 L"], { maxPriceLek: 400 }],
    ["checkbox", ["Pizza", "Grill"], { category: [PIZZA.id, GRILL.id] }],
    ["switch", ["Open now"], { openNow: true }],
  ])("sends the %s %j to the server", async (role, names, expectedParams) => {
    await loadResults();
    await pressControl("button", "Filters");

    for (const name of names) await pressControl(role, name);

    await waitFor(() => expect(listSearchParams("/offers").at(-1)).toMatchObject(expectedParams));
  });

  it("hides menu items when an offer type is selected", async () => {
    await loadResults();
    await pressControl("button", "Offer type");

    await pressControl("radio", "Daily");

    expect(screen.queryByText("Pica Diavola")).not.toBeOnTheScreen();
  });

  it("restores Home's radius and clears the rest on Reset", async () => {
    setRadiusKm(3);
    await renderApp({ route: ["Search", { action: "filters" }] });
    await pressControl("radio", "25 km");
    await pressControl("checkbox", "Pizza");

    await pressControl("button", "Reset");

    expect(screen.getByRole("radio", { name: "3 km" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Pizza" })).not.toBeChecked();
  });

  it.each([
    ["Show results", { action: "filters" }],
    ["Grill", undefined],
  ])("lists dishes without any text after %s", async (name, params) => {
    apiMock.onGet("/menu-items").reply(200, buildPage([MENU_ITEM]));
    await renderApp({ route: ["Search", params] });

    await pressControl("button", name);

    expect(await screen.findByRole("heading", { name: "On menus" })).toBeOnTheScreen();
  });
});

describe("no results", () => {
  beforeEach(() => {
    mockResults("/offers", []);
    mockResults("/menu-items", []);
  });

  it("widens to the next radius in one press", async () => {
    await startSearch("sushi");

    await pressControl("button", "Widen to 10 km");

    expect(await screen.findByText("Nothing within 10 km")).toBeOnTheScreen();
  });

  it("offers another city at the widest radius", async () => {
    setRadiusKm(25);

    await startSearch("sushi");

    expect(await screen.findByRole("button", { name: "Choose another city" })).toBeOnTheScreen();
  });

  it("tries the same text on restaurants", async () => {
    mockResults("/restaurants", [buildRestaurant({ activeOfferCount: 2 })]);
    await startSearch("vatra");

    await pressControl("button", "Search restaurants instead");

    expect(await screen.findByRole("button", { name: "Piceri Vatra" })).toHaveTextContent(/Pizza · 0.3 km.*2 offers/);
  });
});

describe("recent searches", () => {
  it.each([
    ["submitting", () => fireEvent(getField(), "submitEditing")],
    ["leaving the screen", () => navigateTo("Home").then(() => navigateTo("Search"))],
  ])("records the text on %s", async (_name, finishSearch) => {
    await loadResults();

    await finishSearch();

    await pressControl("button", "Clear the text");
    expect(screen.getByRole("button", { name: "pica" })).toBeOnTheScreen();
  });

  it("repeats a pressed search", async () => {
    addRecentSearch("pica");
    await renderApp({ route: ["Search"] });

    await pressControl("button", "pica");

    expect(await screen.findByText("Pica Vatra")).toBeOnTheScreen();
  });
});

it("lists all nearby restaurants when opened with that target, whatever was typed before", async () => {
  apiMock.onGet("/restaurants").reply(({ params }) => [200, buildPage(params.q ? [] : [buildRestaurant()])]);
  await loadResults();

  await navigateTo("Search", { target: "restaurant" });

  expect(await screen.findByRole("heading", { name: "Nearest first" })).toBeOnTheScreen();
});

it("does not show the previous results for a new search offline", async () => {
  await loadResults();
  await setOnline(false);

  fireEvent.changeText(getField(), "byrek");

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
});

it.each(["/offers", "/menu-items"])("loads the results on Retry after %s failed", async (url) => {
  apiMock.onGet(url).reply(503, buildErrorResponse("service_unavailable"));
  await startSearch("pica");
  await screen.findByRole("button", { name: "Retry" });
  mockResults(url, []);

  await pressControl("button", "Retry");

  expect(await screen.findByText(/^Pica /)).toBeOnTheScreen();
});
