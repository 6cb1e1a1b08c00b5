import { useTranslation } from "react-i18next";

import type { ChatDraft } from "@/api/chat";
import type { LocalizedText, Schemas } from "@/api/types";
import { useFormatters } from "@/hooks/useFormatters";
import { getCurrentTime } from "@/utils/clock";
import { joinDetails } from "@/utils/format";
import { formatClockTime } from "@/utils/tiraneTime";

interface DraftDescription {
  typeLabel: string;
  title: LocalizedText;
  priceLek: number;
  originalPriceLek: number | null;
  discountPercent: number | null;
  detailLines: string[];
}

/** Describes everything that confirming `draft` would publish. */
export function useDraftDescription(draft: ChatDraft): DraftDescription {
  const { t } = useTranslation();
  const { localizeText, formatDay, formatDuration } = useFormatters();

  function formatSchedule({ startsAt, endsAt, durationMinutes }: Schemas["OfferDraftPayload"]): string {
    const time = formatClockTime(endsAt);
    if (startsAt) return `${formatDay(startsAt)}, ${formatClockTime(startsAt)} – ${time}`;
    if (durationMinutes) return t("assistant.draft.nowFor", { duration: formatDuration(durationMinutes * 60_000) });
    if (new Date(endsAt) > getCurrentTime()) return t("assistant.draft.nowUntil", { time });
    return `${formatDay(endsAt)}, ${t("common.offerTiming.untilInline", { time })}`;
  }

  if (draft.kind === "menu_item") {
    const { name, priceLek, sectionName, description } = draft.payload;
    const section = t("assistant.draft.section", { name: localizeText(sectionName) });
    return {
      typeLabel: t("assistant.draft.types.menu_item"),
      title: name,
      priceLek,
      originalPriceLek: null,
      discountPercent: null,
      detailLines: [section, localizeText(description)].filter(Boolean),
    };
  }

  const { type, isDailyDish, title, offerPriceLek, originalPriceLek, quantity } = draft.payload;
  const quantityText = quantity !== null && t("common.quantityLeft", { count: quantity });
  return {
    typeLabel: isDailyDish ? t("common.dailyDish") : t(`assistant.draft.types.${type}`),
    title,
    priceLek: offerPriceLek,
    originalPriceLek,
    discountPercent: draft.discountPercent,
    detailLines: [joinDetails(formatSchedule(draft.payload), quantityText)],
  };
}
