import {
  type QueryKey,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { createOrUpdate } from "@/api/createOrUpdate";
import type { OwnedMenu } from "@/api/ownedMenu";
import { queryScopes } from "@/api/queryClient";
import * as scanApi from "@/api/scans";

import { buildOwnedMenuKey } from "./ownedMenu";
import type { PickedPhoto } from "./usePhotoPicker";

const POLL_INTERVAL_MS = 1000;

type Scan = scanApi.Scan;
type ScanMutation<Variables> = UseMutationResult<Scan, Error, Variables>;

function buildScanKey(scanId: string | undefined): QueryKey {
  return [...queryScopes.account, "scan", scanId];
}

/** Polls until the scan is ready or has failed, or until a request fails. */
export function useScanQuery(scanId: string | undefined): UseQueryResult<Scan> {
  return useQuery({
    queryKey: buildScanKey(scanId),
    queryFn: scanId ? () => scanApi.getScan(scanId) : skipToken,
    refetchInterval: ({ state: { data, error } }) => data?.state === "processing" && !error && POLL_INTERVAL_MS,
  });
}

function useScanMutation<Variables>(mutationFn: (variables: Variables) => Promise<Scan>): ScanMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (scan) => queryClient.setQueryData(buildScanKey(scan.id), scan) });
}

export function useCreateScanMutation(): ScanMutation<scanApi.ScanUpload & PickedPhoto> {
  return useScanMutation((upload) =>
    createOrUpdate(
      () => scanApi.createScan(upload),
      () => scanApi.getScan(upload.id),
    ),
  );
}

export function useRetryScanMutation(): ScanMutation<string> {
  return useScanMutation(scanApi.retryScan);
}

export function useSaveScanItemsMutation(
  scanId: string,
): UseMutationResult<OwnedMenu, Error, scanApi.ReviewedScanItem[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (items) => scanApi.saveScanItems(scanId, items),
    onSuccess: (menu) => queryClient.setQueryData(buildOwnedMenuKey(menu.restaurantId), menu),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryScopes.owner }),
  });
}
