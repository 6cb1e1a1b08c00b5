const PHOTO_PATH = "e2e/fixtures/menu.jpg";

/** Picks a file from the open photo sheet. */
export async function choosePhoto(page, t, filePath = PHOTO_PATH) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("form.photo.gallery") }).click();
  await (await fileChooser).setFiles(filePath);
}
