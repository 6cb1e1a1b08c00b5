import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { createReport, type ReportCreate } from "@/api/reports";

export function useCreateReportMutation(): UseMutationResult<void, Error, ReportCreate> {
  return useMutation({ mutationFn: createReport });
}
