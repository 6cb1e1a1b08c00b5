import { hasErrorCode } from "./errors";

/** Calls `update` when the id exists, as it does after a create whose response was lost. */
export async function createOrUpdate<Resource>(
  create: () => Promise<Resource>,
  update: () => Promise<Resource>,
): Promise<Resource> {
  try {
    return await create();
  } catch (error) {
    if (!hasErrorCode(error, "already_exists")) throw error;
    return update();
  }
}
