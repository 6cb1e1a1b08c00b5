import { act, screen } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { deferReply } from "@/testing/deferReply";
import { buildErrorResponse, buildUser } from "@/testing/factories";
import { fillInput, pressControl } from "@/testing/interactions";
import { mockOwnerReads } from "@/testing/ownerApiMock";
import { imagePickerMock, mockCameraPermission } from "@/testing/photoMock";
import { renderApp, setOnline } from "@/testing/renderApp";

const ITEM = { section: "Gatime", description: "", language: "sq", isDuplicate: false };
const ITEMS = [
  { ...ITEM, id: "item-1", name: "Tave kosi", priceLek: 650 },
  { ...ITEM, id: "item-2", name: "Qengj", priceLek: null },
  { ...ITEM, id: "item-3", name: "<script> {{count}}", priceLek: 180, isDuplicate: true },
];
const PROCESSING_SCAN = { id: "scan-1", restaurantId: "restaurant-1", state: "processing", items: [], error: null };
const READY_SCAN = { ...PROCESSING_SCAN, state: "ready", items: ITEMS };
const SAVE_URL = "/scans/scan-1/items";
const SUMMARY = "We found 3 dishes";

async function renderScan({ hasAiConsent = true, services = {} } = {}) {
  const user = buildUser({ role: "owner", hasAiConsent });
  await renderApp({ user, route: ["MenuScan", { restaurantId: "restaurant-1" }], services });
}

async function scanPhoto(options = {}) {
  await renderScan(options);
  await pressControl("Take a photo");
}

function listUploads() {
  return apiMock.history.post.filter(({ url }) => url === "/scans");
}

beforeEach(() => {
  mockOwnerReads();
  apiMock.onPost("/scans").reply(201, READY_SCAN);
  apiMock.onGet(/^\/scans\//).reply(200, READY_SCAN);
  apiMock.onPost(SAVE_URL).reply(201, { restaurantId: "restaurant-1", sections: [] });
});

describe("choosing a photo", () => {
  it("offers only the gallery when the camera is denied", async () => {
    mockCameraPermission(false);

    await renderScan();

    await screen.findByRole("button", { name: "Open settings" });
    expect(screen.queryByRole("button", { name: "Take a photo" })).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose from gallery" })).toBeEnabled();
  });

  it("does not open the camera without consent", async () => {
    await scanPhoto({ hasAiConsent: false });

    await pressControl("Not now");

    expect(imagePickerMock.launchCameraAsync).not.toHaveBeenCalled();
  });

  it("refuses a photo over 10 MB before the upload", async () => {
    const openUploadFile = async () => ({ formPart: new Blob([]), sizeBytes: 11_000_000 });

    await scanPhoto({ services: { openUploadFile } });

    expect(await screen.findByText(/That photo is too large/)).toBeOnTheScreen();
    expect(listUploads()).toEqual([]);
  });

  it("is disabled offline", async () => {
    await renderScan();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Take a photo" })).toBeDisabled();
  });
});

describe("scanning", () => {
  it("shows the upload's progress", async () => {
    deferReply(apiMock.onPost("/scans"));
    await scanPhoto();
    const progressBar = await screen.findByRole("progressbar", { name: "Uploading photo…" });

    act(() => listUploads()[0].onUploadProgress({ progress: 0.4 }));

    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  });

  it("returns to the start when the upload is cancelled", async () => {
    deferReply(apiMock.onPost("/scans"));
    await scanPhoto();

    await pressControl("Cancel");

    expect(await screen.findByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
  });

  it("polls until the scan is ready", async () => {
    apiMock.onPost("/scans").reply(201, PROCESSING_SCAN);

    await scanPhoto();

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });

  it("reads the stored scan when an upload whose response was lost is retried", async () => {
    apiMock.onPost("/scans").timeout();
    await scanPhoto();
    await screen.findByText(/That took too long/);
    apiMock.onPost("/scans").reply(409, buildErrorResponse("already_exists"));

    await pressControl("Retry");

    await screen.findByText(SUMMARY);
    const [firstScanId] = listUploads()[0].data.getAll("id");
    expect(apiMock.history.get.map(({ url }) => url)).toContain(`/scans/${firstScanId}`);
  });

  it("retries a failed job without a second upload", async () => {
    apiMock.onPost("/scans").reply(201, { ...PROCESSING_SCAN, state: "failed", error: "scanner_busy" });
    apiMock.onPost("/scans/scan-1/retry").reply(200, PROCESSING_SCAN);
    await scanPhoto();

    await pressControl("Retry");

    await screen.findByText(SUMMARY);
    expect(listUploads()).toHaveLength(1);
  });

  it("retries a failed poll without a second upload", async () => {
    apiMock.onPost("/scans").reply(201, PROCESSING_SCAN);
    apiMock.onGet(/^\/scans\//).timeout();
    await scanPhoto();
    await screen.findByText(/That took too long/);
    apiMock.onGet(/^\/scans\//).reply(200, READY_SCAN);

    await pressControl("Retry");

    await screen.findByText(SUMMARY);
    expect(listUploads()).toHaveLength(1);
  });

  it.each([
    ["no_menu_found", "No menu in this photo"],
    ["scanner_not_configured", "Menu scanning isn’t switched on yet."],
  ])("explains %s and offers no Retry", async (error, expectedText) => {
    apiMock.onPost("/scans").reply(201, { ...PROCESSING_SCAN, state: "failed", error });

    await scanPhoto();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
  });
});

describe("reviewing", () => {
  it("saves the selected rows as edited", async () => {
    await scanPhoto();
    await fillInput("Name: Tave kosi", "Tavë kosi");
    await fillInput("Price: Qengj", "1.200");

    await pressControl("Save 2 as drafts");

    await screen.findByRole("button", { name: "Scan menu" });
    const expectedItems = [
      { id: "item-1", name: "Tavë kosi", priceLek: 650 },
      { id: "item-2", name: "Qengj", priceLek: 1200 },
    ];
    expect(listRequestBodies("post", SAVE_URL)).toEqual([{ items: expectedItems }]);
  });

  it("labels a duplicate with its name as scanned, and leaves it unselected", async () => {
    await scanPhoto();

    expect(await screen.findByRole("checkbox", { name: "Keep <script> {{count}}" })).not.toBeChecked();
  });

  it("disables saving when no row is selected", async () => {
    await scanPhoto();
    await pressControl("Select all");

    await pressControl("Select none");

    expect(screen.getByRole("button", { name: "Tick the dishes to keep" })).toBeDisabled();
  });

  it("saves nothing while a selected row is invalid", async () => {
    await scanPhoto();
    await fillInput("Price: Qengj", "4.5€");

    await pressControl("Save 2 as drafts");

    expect(await screen.findByText("Enter a price in whole lek, like 450.")).toBeOnTheScreen();
    expect(listRequestBodies("post", SAVE_URL)).toEqual([]);
  });

  it("ignores Save while its request is pending", async () => {
    deferReply(apiMock.onPost(SAVE_URL));
    await scanPhoto();
    await pressControl("Save 1 as a draft");

    await pressControl("Save 1 as a draft");

    expect(listRequestBodies("post", SAVE_URL)).toHaveLength(1);
  });

  it("keeps the edits when saving fails", async () => {
    apiMock.onPost(SAVE_URL).timeout();
    await scanPhoto();
    await fillInput("Price: Qengj", "900");

    await pressControl("Save 2 as drafts");

    await screen.findByText(/That took too long/);
    expect(screen.getByLabelText("Price: Qengj")).toHaveDisplayValue("900");
  });

  it.each(["Back", "Rescan"])("asks before %s discards the edits", async (action) => {
    await scanPhoto();
    await fillInput("Price: Qengj", "900");

    await pressControl(action);

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("returns to the start on Rescan", async () => {
    await scanPhoto();

    await pressControl("Rescan");

    expect(await screen.findByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
  });
});
