import { imageContextMock } from "@/testing/photoMock";

import { encodePhoto } from "./encodePhoto";

it.each([
  ["image/heic", "file:///encoded.jpeg"],
  ["image/webp", "file:///encoded.jpeg"],
  [undefined, "file:///encoded.jpeg"],
  ["image/png", "file:///encoded.png"],
])("encodes mimeType=%s as %s", async (mimeType, expectedUri) => {
  expect(await encodePhoto({ uri: "file:///picked", width: 400, height: 300, mimeType })).toBe(expectedUri);
});

it.each([
  [4032, 3024, [{ width: 2048 }]],
  [3024, 4032, [{ height: 2048 }]],
  [400, 300, []],
])("resizes %d × %d with %j", async (width, height, expectedSizes) => {
  await encodePhoto({ uri: "file:///picked", width, height });

  expect(imageContextMock.resize.mock.calls.flat()).toEqual(expectedSizes);
});
