import { UPLOAD_TIMEOUT_MS } from "./media";
import type { OwnedMenu } from "./ownedMenu";
import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

export type Scan = Schemas["ScanRead"];
export type ReviewedScanItem = Schemas["ReviewedScanItem"];

export interface ScanUpload {
  id: string;
  restaurantId: string;
  formPart: Blob;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export function createScan({ id, restaurantId, formPart, onProgress }: ScanUpload): Promise<Scan> {
  const body = new FormData();
  body.append("id", id);
  body.append("restaurantId", restaurantId);
  body.append("file", formPart);
  return callPrivateApi("post", "/scans", {
    body,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export function getScan(scanId: string): Promise<Scan> {
  return callPrivateApi("get", "/scans/{scan_id}", { path: { scan_id: scanId } });
}

export function retryScan(scanId: string): Promise<Scan> {
  return callPrivateApi("post", "/scans/{scan_id}/retry", { path: { scan_id: scanId } });
}

export function saveScanItems(scanId: string, items: ReviewedScanItem[]): Promise<OwnedMenu> {
  return callPrivateApi("post", "/scans/{scan_id}/items", { path: { scan_id: scanId }, body: { items } });
}
