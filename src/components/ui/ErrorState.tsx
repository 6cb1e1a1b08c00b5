import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/i18n/errorMessages";

import { Button } from "./Button";
import { EmptyState, type EmptyStateProps } from "./EmptyState";

interface ErrorStateProps extends Pick<EmptyStateProps, "layout"> {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry, layout }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="error" title={t("common.loadFailed")} message={getErrorMessage(error)} layout={layout}>
      <Button label={t("common.retry")} icon="refresh" isCompact={layout === "compact"} onPress={onRetry} />
    </EmptyState>
  );
}
