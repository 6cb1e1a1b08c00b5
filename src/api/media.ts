import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

/** On a slow mobile connection a photo takes longer than the default timeout. */
export const UPLOAD_TIMEOUT_MS = 90_000;

/** Reports progress as a fraction from 0 to 1. */
export function uploadMedia(formPart: Blob, onProgress: (fraction: number) => void): Promise<Schemas["MediaRead"]> {
  const body = new FormData();
  body.append("file", formPart);
  return callPrivateApi("post", "/media", {
    body,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
