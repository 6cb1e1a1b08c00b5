import { screen } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { buildErrorResponse, buildRestaurant, buildUser } from "@/testing/factories";
import { pickClockTime } from "@/testing/FakeDateTimePicker";
import { getMapCamera, moveMap } from "@/testing/FakeMapView";
import { fillInput, pressControl } from "@/testing/interactions";
import { mockDevicePosition } from "@/testing/locationMock";
import { mockOwnerReads } from "@/testing/ownerApiMock";
import { renderApp } from "@/testing/renderApp";

const RESTAURANT_URL = "/restaurants/restaurant-1";
const DURRES_CENTER = { lat: 41.3231, lng: 19.4414 };
const DURRES_STREET = { lat: 41.3102, lng: 19.4451 };
const STREET_SUGGESTION = {
  kind: "address",
  name: "Rruga Taulantia",
  label: "Rruga Taulantia, Durrës",
  ...DURRES_STREET,
};
const PIN_ERROR = "Confirm the pin, so diners can find you.";

function renderEditor(params) {
  return renderApp({ user: buildUser({ role: "owner" }), route: ["RestaurantEditor", params] });
}

function renderExistingRestaurant(overrides = {}) {
  mockOwnerReads({ restaurants: [buildRestaurant(overrides)] });
  return renderEditor({ restaurantId: "restaurant-1" });
}

async function saveChanges() {
  await pressControl("Save");
  await screen.findByText("Changes saved");
  return listRequestBodies("patch", RESTAURANT_URL).at(-1);
}

beforeEach(() => {
  apiMock.onPatch(RESTAURANT_URL).reply(200, buildRestaurant());
  apiMock.onPost("/restaurants").reply(({ data }) => [201, buildRestaurant(JSON.parse(data))]);
});

describe("new restaurant", () => {
  it("marks the name, the categories, the address and the pin as required", async () => {
    await renderEditor();

    await pressControl("Publish restaurant");

    expect(await screen.findAllByText("Fill this in.")).toHaveLength(2);
    expect(screen.getByText("Choose at least one category.")).toBeOnTheScreen();
    expect(screen.getByText(PIN_ERROR)).toBeOnTheScreen();
  });

  it("takes the pin and the address from the phone's position", async () => {
    const address = "Rruga Taulantia, Durrës";
    apiMock.onGet("/geocode/reverse").reply(200, { label: "Durrës", address, isOutsideCoverage: false });
    await renderEditor();
    mockDevicePosition(DURRES_STREET);
    await fillInput("Name", "Vala");
    await pressControl("Grill", "checkbox");
    await pressControl("Set pin");
    await pressControl("I’m at the restaurant");
    await screen.findByText(address);
    await pressControl("Use this spot");

    await pressControl("Publish restaurant");

    await screen.findByText("My restaurants");
    expect(listRequestBodies("post", "/restaurants")).toMatchObject([{ address, ...DURRES_STREET, hours: {} }]);
  });
});

describe("address", () => {
  async function setManualPin(center) {
    await pressControl("Move pin");
    await moveMap({ center });
    await pressControl("Use this spot");
  }

  it.each([
    ["taulantia durres", "Rruga Taulantia, Durrës"],
    ["Rruga Taulantia 45, Durrës", "Rruga Taulantia 45, Durrës"],
  ])("moves the pin to the street chosen for %j and saves %j", async (typedAddress, expectedAddress) => {
    apiMock.onGet("/geocode").reply(200, [STREET_SUGGESTION]);
    await renderExistingRestaurant();
    await fillInput("Address", typedAddress);
    await pressControl("Rruga Taulantia");

    expect(await saveChanges()).toEqual({ address: expectedAddress, ...DURRES_STREET });
  });

  it("keeps a manual pin that is on the chosen street", async () => {
    const pin = { lat: 41.312, lng: 19.441 };
    apiMock.onGet("/geocode").reply(200, [STREET_SUGGESTION]);
    await renderExistingRestaurant();
    await setManualPin(pin);
    await fillInput("Address", "taulantia");
    await pressControl("Rruga Taulantia");

    expect(await saveChanges()).toMatchObject(pin);
  });

  it("refuses to save a manual pin with an address in another town", async () => {
    apiMock.onGet("/geocode").reply(200, [STREET_SUGGESTION]);
    await renderExistingRestaurant();
    await setManualPin({ lat: 41.33, lng: 19.82 });
    await fillInput("Address", "Rruga Taulantia, Durrës");
    await screen.findByText("Keep pin");

    await pressControl("Save");

    expect(await screen.findByText(PIN_ERROR)).toBeOnTheScreen();
  });

  it("opens the picker on a chosen locality and refuses its centre as the pin", async () => {
    apiMock.onGet("/geocode").reply(200, [{ kind: "locality", name: "Durrës", label: "Durrës", ...DURRES_CENTER }]);
    await renderExistingRestaurant();
    await fillInput("Address", "Lagjja 3, Durrës");

    await pressControl("Durrës");

    expect(getMapCamera().center).toEqual(DURRES_CENTER);
    expect(screen.getByRole("button", { name: "Use this spot" })).toBeDisabled();
  });

  it("refuses to save the old pin with an edited address", async () => {
    await renderExistingRestaurant();
    await fillInput("Address", "Lagjja 3, Durrës");

    await pressControl("Save");

    expect(await screen.findByText(PIN_ERROR)).toBeOnTheScreen();
  });

  it("saves an unmatched address with the pin that the owner sets", async () => {
    await renderExistingRestaurant();
    await fillInput("Address", "Lagjja 3, Durrës");
    await setManualPin(DURRES_STREET);

    expect(await saveChanges()).toEqual({ address: "Lagjja 3, Durrës", ...DURRES_STREET });
  });

  it("keeps the pin on request", async () => {
    await renderExistingRestaurant();
    await fillInput("Address", "Rruga Pjetër Bogdani 14, Tiranë");
    await pressControl("Keep pin");

    expect(await saveChanges()).toEqual({ address: "Rruga Pjetër Bogdani 14, Tiranë" });
  });
});

describe("phone", () => {
  it("is sent as typed, without the pin or the status", async () => {
    await renderExistingRestaurant({ status: "draft" });
    await fillInput("Phone (optional)", "(+355) 42-200-000");

    expect(await saveChanges()).toEqual({ phone: "(+355) 42-200-000" });
    expect(listRequestBodies("post", `${RESTAURANT_URL}/publish`)).toEqual([]);
  });

  it("shows the server's error until the number is edited", async () => {
    const fieldErrors = [{ field: "phone", code: "invalid_phone" }];
    apiMock.onPatch(RESTAURANT_URL).reply(422, buildErrorResponse("validation_failed", fieldErrors));
    await renderExistingRestaurant();
    await fillInput("Phone (optional)", "400000");
    await pressControl("Save");
    await screen.findByText(/Enter a full number/);

    await fillInput("Phone (optional)", "069 200 0000");

    expect(screen.queryByText(/Enter a full number/)).not.toBeOnTheScreen();
  });
});

describe("hours", () => {
  const FRIDAY_HOURS = { 4: [["12:00", "22:30"]] };

  it.each([
    ["18:00", "02:00"],
    ["10:00", "00:00"],
  ])("saves a shift from %s to %s", async (open, close) => {
    await renderExistingRestaurant({ hours: { 4: [["08:00", "24:00"]] } });
    await pressControl("Friday, 08:00 – 24:00");
    await pressControl("Opens: 08:00");
    await pickClockTime(open);
    await pressControl("Closes: 24:00");
    await pickClockTime(close);

    expect(await saveChanges()).toEqual({ hours: { 4: [[open, close]] } });
  });

  it.each([
    [
      "Second shift",
      "checkbox",
      {
        4: [
          ["12:00", "16:00"],
          ["18:00", "22:30"],
        ],
      },
    ],
    ["Open 24 hours", "checkbox", { 4: [["00:00", "24:00"]] }],
    ["Friday: open", "switch", { 4: [] }],
    ["Same for all days", "button", { ...Array(7).fill(FRIDAY_HOURS[4]) }],
    ["Remove opening hours", "button", {}],
  ])("saves the result of %j", async (name, role, hours) => {
    await renderExistingRestaurant({ hours: FRIDAY_HOURS });
    await pressControl("Friday, 12:00 – 22:30");
    await pressControl(name, role);

    expect(await saveChanges()).toEqual({ hours });
  });

  it.each(["Second shift", "Open 24 hours"])("restores the times when %j is turned on and off", async (name) => {
    await renderExistingRestaurant({ hours: { 4: [["07:00", "15:00"]] } });
    await pressControl("Friday, 07:00 – 15:00");
    await pressControl(name, "checkbox");

    await pressControl(name, "checkbox");

    expect(screen.getByRole("button", { name: "Friday, 07:00 – 15:00" })).toBeOnTheScreen();
  });
});

describe("visibility", () => {
  it("unpublishes after confirmation", async () => {
    apiMock.onPost(`${RESTAURANT_URL}/unpublish`).reply(200, buildRestaurant({ status: "draft" }));
    await renderExistingRestaurant();
    await pressControl("Visible to diners", "switch");

    await pressControl("Hide restaurant");

    expect(await screen.findByText("Your restaurant is hidden")).toBeOnTheScreen();
  });

  it("publishes an unpublished restaurant", async () => {
    apiMock.onPost(`${RESTAURANT_URL}/publish`).reply(200, buildRestaurant());
    await renderExistingRestaurant({ status: "draft" });

    await pressControl("Visible to diners", "switch");

    expect(await screen.findByText("Your restaurant is live")).toBeOnTheScreen();
  });

  it("cannot be changed while suspended", async () => {
    await renderExistingRestaurant({ status: "suspended" });

    expect(await screen.findByRole("switch", { name: "Visible to diners" })).toBeDisabled();
  });
});
