import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, type EmptyStateProps } from "./EmptyState";

export function OfflineState({ layout }: Pick<EmptyStateProps, "layout">): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="offline"
      title={t("common.offline.title")}
      message={t("common.offline.message")}
      layout={layout}
    />
  );
}
