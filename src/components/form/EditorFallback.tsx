import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";

import { FormSkeleton } from "./FormSkeleton";

/** The screen that an editor shows until `query` has its data. */
export function EditorFallback({ title, query }: { title: string; query: UseQueryResult }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
