import { useTranslation } from "react-i18next";

import type { OfferSummary } from "@/api/discovery";
import { formatClockTime } from "@/utils/tiraneTime";

import { useCurrentTime } from "./useCurrentTime";
import { useFormatters } from "./useFormatters";

const TICK_INTERVAL_MS = 15_000;

/** Says when an active offer ends: `text` starts a line, and `inlineText` continues one. */
export function useOfferTiming(offer: Pick<OfferSummary, "type" | "endsAt">): { text: string; inlineText: string } {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useCurrentTime(TICK_INTERVAL_MS);

  if (offer.type === "daily") {
    const time = formatClockTime(offer.endsAt);
    return {
      text: t("common.offerTiming.todayUntil", { time }),
      inlineText: t("common.offerTiming.untilInline", { time }),
    };
  }
  const duration = formatDuration(Date.parse(offer.endsAt) - now.getTime());
  return {
    text: t("common.offerTiming.endsIn", { duration }),
    inlineText: t("common.offerTiming.endsInInline", { duration }),
  };
}
