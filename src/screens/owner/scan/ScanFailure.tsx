import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type ApiErrorCode, hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorMessage } from "@/i18n/errorMessages";

const PHOTO_ERROR_CODES: ApiErrorCode[] = [
  "image_unsupported",
  "image_corrupt",
  "image_too_large",
  "payload_too_large",
];

interface ScanFailureProps {
  restaurantId: string;
  /** A failed request, or the error code of a failed scan job. */
  cause: Error | Schemas["ScanErrorCode"];
  onRetry: () => void;
  onChangePhoto: () => void;
}

export function ScanFailure({ restaurantId, cause, onRetry, onChangePhoto }: ScanFailureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasNoMenu = cause === "no_menu_found";
  const hasScanner = cause !== "scanner_not_configured";
  const canRetry = hasScanner && !hasNoMenu && !PHOTO_ERROR_CODES.some((code) => hasErrorCode(cause, code));

  return (
    <EmptyState
      illustration={hasNoMenu ? "search" : "error"}
      title={t(hasNoMenu ? "scan.failure.noMenuTitle" : "scan.failure.title")}
      message={typeof cause === "string" ? t(`scan.failure.reasons.${cause}`) : getErrorMessage(cause)}
    >
      {canRetry && <Button label={t("common.retry")} icon="refresh" disabled={!isOnline} onPress={onRetry} />}
      {hasScanner && (
        <Button label={t("scan.failure.changePhoto")} variant={canRetry ? "text" : "primary"} onPress={onChangePhoto} />
      )}
      <Button
        label={t("scan.failure.openMenuEditor")}
        variant={hasScanner ? "text" : "primary"}
        onPress={() => navigation.dispatch(StackActions.popTo("MenuEditor", { restaurantId }))}
      />
    </EmptyState>
  );
}
