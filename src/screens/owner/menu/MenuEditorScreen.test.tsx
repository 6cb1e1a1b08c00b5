import { screen } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { buildErrorResponse, buildMenuItem, buildUser } from "@/testing/factories";
import { fillInput, pressControl } from "@/testing/interactions";
import { mockOwnerReads } from "@/testing/ownerApiMock";
import { renderApp, setOnline } from "@/testing/renderApp";

const TRANSLATE_URL = "/restaurants/restaurant-1/menu/translate";
const ORDER_URL = "/menu-sections/section-1/item-order";
const PUBLISHED_ITEM = buildMenuItem();
const COMPLETE_DRAFT = buildMenuItem({ name: { sq: "Fshatare", en: "Country" }, status: "draft" });
const INCOMPLETE_DRAFT = buildMenuItem({
  name: { sq: "Katër djathëra", en: "" },
  description: { sq: "", en: "Four cheeses" },
  status: "draft",
  publishErrors: [
    { field: "name.en", code: "required" },
    { field: "description.sq", code: "required" },
  ],
});

async function renderMenuEditor(menuItems = [PUBLISHED_ITEM, COMPLETE_DRAFT, INCOMPLETE_DRAFT]) {
  mockOwnerReads({ menuItems });
  await renderApp({ user: buildUser({ role: "owner" }), route: ["MenuEditor", { restaurantId: "restaurant-1" }] });
  await screen.findByText("Pica · Pizza");
}

it("marks everything that an incomplete draft lacks", async () => {
  await renderMenuEditor();

  expect(screen.getByText("English name missing")).toBeOnTheScreen();
  expect(screen.getByText("Albanian description missing")).toBeOnTheScreen();
});

it("counts only complete drafts for publishing", async () => {
  await renderMenuEditor();

  expect(screen.getByRole("button", { name: "Publish 1 draft" })).toBeEnabled();
});

it("disables publishing offline", async () => {
  await renderMenuEditor();

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Publish 1 draft" })).toBeDisabled();
});

it("mounts only the rows near the viewport of a 300-item menu", async () => {
  await renderMenuEditor(Array.from({ length: 300 }, () => buildMenuItem()));

  expect(screen.getAllByText("Margarita").length).toBeLessThan(40);
});

it("shows the progress of a translation between batches", async () => {
  const responses = [[200, { translatedCount: 1, remainingCount: 3 }], new Promise(() => {})];
  apiMock.onPost(TRANSLATE_URL).reply(() => responses.shift());
  await renderMenuEditor();

  await pressControl("Translate missing (1)");

  expect(await screen.findByRole("progressbar", { value: { now: 25 } })).toBeOnTheScreen();
});

it("shows why a translation failed and offers it again", async () => {
  apiMock.onPost(TRANSLATE_URL).reply(503, buildErrorResponse("model_not_configured"));
  await renderMenuEditor();

  await pressControl("Translate missing (1)");

  expect(await screen.findByText(/aren’t switched on yet/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Translate missing (1)" })).toBeEnabled();
});

it("saves the order after several moves in one request", async () => {
  apiMock.onPut(ORDER_URL).reply(200, { sections: [] });
  await renderMenuEditor();
  await pressControl("Reorder");
  await pressControl("Move down: Margarita");
  await pressControl("Move down: Margarita");

  await pressControl("Save order");

  await screen.findByText("Order saved");
  expect(listRequestBodies("put", ORDER_URL)).toEqual([
    { ids: [COMPLETE_DRAFT.id, INCOMPLETE_DRAFT.id, PUBLISHED_ITEM.id] },
  ]);
});

it.each([
  ["Katër djathëra", "Move to top", [INCOMPLETE_DRAFT.id, PUBLISHED_ITEM.id, COMPLETE_DRAFT.id]],
  ["Margarita", "Move to bottom", [COMPLETE_DRAFT.id, INCOMPLETE_DRAFT.id, PUBLISHED_ITEM.id]],
])("moves %s across its section with %j", async (name, action, ids) => {
  apiMock.onPut(ORDER_URL).reply(200, { sections: [] });
  await renderMenuEditor();
  await pressControl("Reorder");
  await pressControl(`More actions: ${name}`);
  await pressControl(action);

  await pressControl("Save order");

  await screen.findByText("Order saved");
  expect(listRequestBodies("put", ORDER_URL)).toEqual([{ ids }]);
});

it("asks before discarding a changed order", async () => {
  await renderMenuEditor();
  await pressControl("Reorder");
  await pressControl("Move down: Margarita");

  await pressControl("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("requires both names for a section with a published item", async () => {
  await renderMenuEditor();
  await pressControl("Edit section: Pica · Pizza");
  await fillInput("Section name, English", "");

  await pressControl("Save");

  expect(await screen.findByText("Add this in English too.")).toBeOnTheScreen();
});

it("states how many items are deleted with a section", async () => {
  await renderMenuEditor();
  await pressControl("Edit section: Pica · Pizza");

  await pressControl("Delete section");

  expect(await screen.findByText("Its 3 dishes are deleted too. Your offers stay.")).toBeOnTheScreen();
});
