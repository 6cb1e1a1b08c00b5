import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

import { ScanFailure } from "./ScanFailure";
import { ScanProgress } from "./ScanProgress";
import { ScanReview } from "./ScanReview";
import { ScanStart } from "./ScanStart";
import { useMenuScan } from "./useMenuScan";

export function MenuScanScreen({ route }: StaticScreenProps<{ restaurantId: string }>): ReactNode {
  const { restaurantId } = route.params;
  const { t } = useTranslation();
  const { step, startScan, resetScan } = useMenuScan(restaurantId);

  if (step.name === "review") return <ScanReview scan={step.scan} onRescan={resetScan} />;
  return (
    <Screen>
      <ScreenHeader title={t("menuEditor.scan")} />
      {step.name === "start" && <ScanStart onPhotoPicked={startScan} />}
      {step.name === "progress" && (
        <ScanProgress photoUri={step.photoUri} uploadProgress={step.uploadProgress} onCancel={resetScan} />
      )}
      {step.name === "failure" && (
        <ScanFailure restaurantId={restaurantId} cause={step.cause} onRetry={step.onRetry} onChangePhoto={resetScan} />
      )}
    </Screen>
  );
}
