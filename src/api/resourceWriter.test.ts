import { ApiError } from "./errors";
import { createResourceWriter } from "./resourceWriter";

const FIELDS = { name: "Margarita", priceLek: 700 };

it("sends every field as an update when the id already exists", async () => {
  const create = jest.fn().mockRejectedValue(new ApiError("already_exists", 409));
  const update = jest.fn();
  const writeResource = createResourceWriter({ create, update });

  await writeResource(FIELDS);

  expect(update).toHaveBeenCalledWith(FIELDS);
});

it("sends only the changed fields of an existing resource", async () => {
  const update = jest.fn();
  const writeResource = createResourceWriter({ initialFields: FIELDS, update });

  await writeResource({ ...FIELDS, priceLek: 600 });

  expect(update).toHaveBeenCalledWith({ priceLek: 600 });
});

it("sends a field that was reverted after a timeout", async () => {
  const update = jest.fn().mockRejectedValueOnce(new ApiError("timeout"));
  const writeResource = createResourceWriter({ initialFields: FIELDS, update });
  await expect(writeResource({ ...FIELDS, priceLek: 600 })).rejects.toThrow("code=timeout");

  await writeResource(FIELDS);

  expect(update).toHaveBeenLastCalledWith({ priceLek: 700 });
});
