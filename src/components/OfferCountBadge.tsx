import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";

export function OfferCountBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="danger" label={t("common.offerCount", { count })} />;
}
