import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { Scan } from "@/api/scans";
import type { Schemas } from "@/api/types";
import { useCreateScanMutation, useRetryScanMutation, useScanQuery } from "@/hooks/scans";
import type { PickedPhoto } from "@/hooks/usePhotoPicker";

type ScanStep =
  | { name: "start" }
  | { name: "progress"; photoUri: string; uploadProgress: number | null }
  | { name: "failure"; cause: Error | Schemas["ScanErrorCode"]; onRetry: () => void }
  | { name: "review"; scan: Scan };

interface MenuScan {
  step: ScanStep;
  startScan: (photo: PickedPhoto) => void;
  resetScan: () => void;
}

/** A retry repeats only the stage that failed: the upload, the scan job or the poll. */
export function useMenuScan(restaurantId: string): MenuScan {
  const upload = useCreateScanMutation();
  const retryMutation = useRetryScanMutation();
  const { data: scan, error: pollError, isFetching, refetch } = useScanQuery(upload.data?.id);
  // By scan id, because a cancelled upload keeps reporting its progress.
  const [progressById, setProgressById] = useState<Record<string, number>>({});

  function getStep(): ScanStep {
    if (upload.isIdle) return { name: "start" };
    if (upload.isError) return { name: "failure", cause: upload.error, onRetry: () => upload.mutate(upload.variables) };
    if (scan?.state === "ready") return { name: "review", scan };
    if (scan?.error && !retryMutation.isPending) {
      const cause = retryMutation.error ?? scan.error;
      return { name: "failure", cause, onRetry: () => retryMutation.mutate(scan.id) };
    }
    if (pollError && !isFetching) return { name: "failure", cause: pollError, onRetry: () => void refetch() };
    const { id, uri } = upload.variables;
    return { name: "progress", photoUri: uri, uploadProgress: upload.isPending ? (progressById[id] ?? 0) : null };
  }

  function startScan(photo: PickedPhoto): void {
    const id = randomUUID();
    const onProgress = (fraction: number): void => setProgressById((current) => ({ ...current, [id]: fraction }));
    upload.mutate({ id, restaurantId, onProgress, ...photo });
  }

  function resetScan(): void {
    upload.reset();
    retryMutation.reset();
  }

  return { step: getStep(), startScan, resetScan };
}
