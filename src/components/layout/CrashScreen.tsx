import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

import { Screen } from "./Screen";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState illustration="error" title={t("common.crash.title")} message={t("common.crash.message")}>
        <Button label={t("common.retry")} icon="refresh" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
