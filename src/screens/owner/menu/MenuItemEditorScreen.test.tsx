import { screen, waitFor } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { deferReply } from "@/testing/deferReply";
import { buildErrorResponse, buildMenuItem, buildUser } from "@/testing/factories";
import { fillInput, pressControl } from "@/testing/interactions";
import { mockOwnerReads } from "@/testing/ownerApiMock";
import { imageContextMock, imagePickerMock, mockCameraPermission } from "@/testing/photoMock";
import { renderApp } from "@/testing/renderApp";

const MENU_ITEM = buildMenuItem({ id: "item-1", photoKey: "old-key" });
const TRANSLATION = { texts: [{ sq: "Sallatë", en: "Salad" }] };

async function renderEditor(params = {}, { hasAiConsent = true, services = {} } = {}) {
  await renderApp({
    user: buildUser({ role: "owner", hasAiConsent }),
    route: ["MenuItemEditor", { restaurantId: "restaurant-1", ...params }],
    services,
  });
}

async function fillNewItem() {
  await fillInput("Name, Shqip", "Sallatë");
  await fillInput("Price", "1.200 L");
}

async function replacePhoto(source = "Choose from gallery") {
  await pressControl("Change photo");
  await pressControl(source);
}

async function waitForUpdates() {
  await screen.findByText("Changes saved");
  return listRequestBodies("patch", "/menu-items/item-1");
}

beforeEach(() => {
  mockOwnerReads({ menuItems: [MENU_ITEM] });
  apiMock.onPost("/menu-items").reply(({ data }) => [201, buildMenuItem({ ...JSON.parse(data), status: "draft" })]);
  apiMock.onPatch(/^\/menu-items\//).reply(200, MENU_ITEM);
  apiMock.onPost("/translate").reply(200, TRANSLATION);
  apiMock.onPost("/media").reply(201, { key: "new-key" });
});

describe("saving", () => {
  it("sends only the changed fields", async () => {
    await renderEditor({ menuItemId: "item-1" });
    await fillInput("Price", "1.200 L");

    await pressControl("Save");

    expect(await waitForUpdates()).toEqual([{ priceLek: 1200 }]);
  });

  it.each([
    ["Name, English", "", "Add this in English too."],
    ["Name, Shqip", "ë".repeat(121), "Shorten this to 120 characters or fewer."],
    ["Price", "2,4", "Enter a price in whole lek, like 450."],
  ])("keeps invalid text in %s and shows its error", async (label, text, message) => {
    await renderEditor({ menuItemId: "item-1" });
    await fillInput(label, text);

    await pressControl("Save");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it("updates the same item when a create that timed out is retried", async () => {
    apiMock.onPost("/menu-items").timeout();
    await renderEditor();
    await fillNewItem();
    await pressControl("Save draft");
    await screen.findByText(/That took too long/);
    apiMock.onPost("/menu-items").reply(409, buildErrorResponse("already_exists"));

    await pressControl("Save draft");

    await screen.findByText("Draft saved");
    const [{ id }] = listRequestBodies("post", "/menu-items");
    expect(listRequestBodies("patch", `/menu-items/${id}`)).toMatchObject([{ priceLek: 1200 }]);
  });

  it("unpublishes an item that is saved as a draft after its publish timed out", async () => {
    mockOwnerReads({ menuItems: [{ ...MENU_ITEM, status: "draft" }] });
    apiMock.onPatch(/^\/menu-items\//).reply(200, { ...MENU_ITEM, status: "draft" });
    apiMock.onPost("/menu-items/item-1/publish").timeout();
    apiMock.onPost("/menu-items/item-1/unpublish").reply(200, { ...MENU_ITEM, status: "draft" });
    await renderEditor({ menuItemId: "item-1" });
    await pressControl("Publish");
    await screen.findByText(/That took too long/);

    await pressControl("Save draft");

    await screen.findByText("Draft saved");
    expect(listRequestBodies("post", "/menu-items/item-1/unpublish")).toHaveLength(1);
  });

  it("shows a server error that names a two-language field as a whole", async () => {
    const fieldErrors = [{ field: "name", code: "invalid" }];
    apiMock.onPatch(/^\/menu-items\//).reply(422, buildErrorResponse("validation_failed", fieldErrors));
    await renderEditor({ menuItemId: "item-1" });

    await pressControl("Save");

    expect(await screen.findByText("This doesn’t look right.")).toBeOnTheScreen();
  });

  it("creates the section and the item of an assistant draft, then confirms it", async () => {
    const sectionName = { sq: "Supa", en: "Soups" };
    apiMock.onPost("/menu-sections").reply(({ data }) => [201, { ...JSON.parse(data), items: [] }]);
    apiMock.onPost(/confirm$/).reply(200, {});
    await renderEditor({
      draftMessageId: "message-1",
      draft: { ...MENU_ITEM, id: "draft-1", sectionId: null, sectionName },
    });

    await pressControl("Publish");

    await screen.findByText("Dish published");
    const [section] = listRequestBodies("post", "/menu-sections");
    expect(listRequestBodies("post", "/menu-items")).toMatchObject([{ id: "draft-1", sectionId: section.id }]);
    expect(apiMock.history.post.at(-1).url).toMatch(/message-1.*confirm$/);
  });

  it("asks before discarding typed text", async () => {
    await renderEditor();
    await fillNewItem();

    await pressControl("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("two-language field", () => {
  it.each([
    ["Translate", "Salad", true],
    ["Use the same text", "Sallatë", undefined],
  ])("%s fills the empty language with %s and sends translatedAuto=%s", async (button, en, translatedAuto) => {
    await renderEditor();
    await fillNewItem();
    await pressControl(button);
    await waitFor(() => expect(screen.getByLabelText("Name, English")).toHaveDisplayValue(en));

    await pressControl("Save draft");

    await screen.findByText("Draft saved");
    const [body] = listRequestBodies("post", "/menu-items");
    expect([body.name.en, body.translatedAuto]).toEqual([en, translatedAuto]);
  });

  it.each([
    ["Name, English", "Garden salad", "Garden salad"],
    ["Name, Shqip", "Supë", ""],
  ])("ignores a translation that arrives after %s was edited", async (label, text, expectedEnglish) => {
    const sendReply = deferReply(apiMock.onPost("/translate"));
    await renderEditor();
    await fillNewItem();
    await pressControl("Translate");
    await fillInput(label, text);

    await sendReply(200, TRANSLATION);

    expect(screen.getByLabelText("Name, English")).toHaveDisplayValue(expectedEnglish);
  });

  it("shows why a translation failed and leaves the field empty", async () => {
    apiMock.onPost("/translate").reply(503, buildErrorResponse("model_busy"));
    await renderEditor();
    await fillNewItem();

    await pressControl("Translate");

    expect(await screen.findByText(/The AI service is busy/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name, English")).toHaveDisplayValue("");
  });

  it("sends no text to the model when consent is declined", async () => {
    await renderEditor({}, { hasAiConsent: false });
    await fillNewItem();
    await pressControl("Translate");

    await pressControl("Not now");

    expect(listRequestBodies("post", "/translate")).toEqual([]);
  });

  it("prompts a check of the other language after an edit", async () => {
    await renderEditor({ menuItemId: "item-1" });

    await fillInput("Name, Shqip", "Kapriçoza");

    expect(screen.getByText("Check that the English still matches.")).toBeOnTheScreen();
  });
});

describe("photo field", () => {
  it("waits for an upload in progress before saving", async () => {
    const sendReply = deferReply(apiMock.onPost("/media"));
    await renderEditor({ menuItemId: "item-1" });
    await replacePhoto("Take a photo");
    await screen.findByRole("progressbar", { name: "Uploading photo…" });
    await pressControl("Save");

    await sendReply(201, { key: "new-key" });

    expect(await waitForUpdates()).toEqual([{ photoKey: "new-key" }]);
  });

  it("blocks saving after a failed upload, and keeps the form for Retry", async () => {
    apiMock.onPost("/media").networkError();
    await renderEditor({ menuItemId: "item-1" });
    await fillInput("Price", "800");
    await replacePhoto();
    await screen.findByText(/The photo didn’t upload/);
    await pressControl("Save");
    apiMock.onPost("/media").reply(201, { key: "new-key" });
    await pressControl("Retry");

    await pressControl("Save");

    expect(await waitForUpdates()).toEqual([{ priceLek: 800, photoKey: "new-key" }]);
  });

  it("removes the photo", async () => {
    await renderEditor({ menuItemId: "item-1" });
    await pressControl("Remove photo");

    await pressControl("Save");

    expect(await waitForUpdates()).toEqual([{ photoKey: null }]);
  });

  it("refuses a file over 10 MB before upload", async () => {
    const openUploadFile = async () => ({ formPart: new Blob(), sizeBytes: 10 * 1024 * 1024 + 1 });
    await renderEditor({ menuItemId: "item-1" }, { services: { openUploadFile } });

    await replacePhoto();

    expect(await screen.findByText(/That photo is too large/)).toBeOnTheScreen();
    expect(listRequestBodies("post", "/media")).toEqual([]);
  });

  it("refuses a file that cannot be decoded", async () => {
    imageContextMock.renderAsync.mockRejectedValue(new Error("Could not load the image"));
    await renderEditor({ menuItemId: "item-1" });

    await replacePhoto();

    expect(await screen.findByText(/That file isn’t a JPEG or PNG photo/)).toBeOnTheScreen();
  });

  it("opens the gallery directly when the camera is denied", async () => {
    mockCameraPermission(false);
    await renderEditor({ menuItemId: "item-1" });
    await fillInput("Price", "800");

    await pressControl("Change photo");

    await waitFor(() => expect(imagePickerMock.launchImageLibraryAsync).toHaveBeenCalled());
    expect(screen.queryByText("Take a photo")).not.toBeOnTheScreen();
  });
});
