import { pickChangedFields } from "@/utils/pickChangedFields";

import { createOrUpdate } from "./createOrUpdate";

interface ResourceWriterOptions<Fields, Resource> {
  /** The fields when the editor opened. Undefined for a new resource. */
  initialFields: Fields | undefined;
  create: (fields: Fields) => Promise<Resource>;
  update: (changes: Partial<Fields>) => Promise<Resource>;
}

/** Returns a function that writes one resource, however often it is retried. An edit sends only its changed fields. */
export function createResourceWriter<Fields extends object, Resource>({
  initialFields,
  create,
  update,
}: ResourceWriterOptions<Fields, Resource>): (fields: Fields) => Promise<Resource> {
  if (!initialFields) {
    return (fields) =>
      createOrUpdate(
        () => create(fields),
        () => update(fields),
      );
  }

  // A PATCH that timed out may have been applied, so the server can hold any of these versions.
  const versions = [initialFields];
  return (fields) => {
    const changeSets = versions.map((version) => pickChangedFields(version, fields));
    versions.push(fields);
    return update(Object.assign({}, ...changeSets));
  };
}
