import { openNativeUploadFile } from "./openNativeUploadFile";

jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ name: "dish.jpg", type: "image/jpeg", size: 2048 })) }));

it("describes the file as a React Native form part", async () => {
  expect(await openNativeUploadFile("file:///cache/dish.jpg")).toEqual({
    formPart: { uri: "file:///cache/dish.jpg", name: "dish.jpg", type: "image/jpeg" },
    sizeBytes: 2048,
  });
});
