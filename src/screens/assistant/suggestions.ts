import type { User } from "@/api/user";
import type { ColorName } from "@/constants/colors";
import type { IllustrationName } from "@/constants/illustrations";
import type { assistant } from "@/i18n/en/assistant";

interface Suggestion {
  key: keyof typeof assistant.suggestions;
  illustration: IllustrationName;
  tint: ColorName;
}

export interface SuggestionsProps {
  role: User["role"];
  disabled: boolean;
  onSelect: (text: string) => void;
}

export const SUGGESTIONS_BY_ROLE: Record<User["role"], Suggestion[]> = {
  diner: [
    { key: "findLunch", illustration: "pasta", tint: "yellowTint" },
    { key: "findDailyDishes", illustration: "traditional", tint: "greenTint" },
    { key: "findLastMinuteOffers", illustration: "clock", tint: "pinkTint" },
    { key: "explainNotifications", illustration: "bell", tint: "blueTint" },
  ],
  owner: [
    { key: "setDailyDish", illustration: "traditional", tint: "yellowTint" },
    { key: "publishOffer", illustration: "published", tint: "greenTint" },
    { key: "addMenuItem", illustration: "menu", tint: "pinkTint" },
    { key: "findLunch", illustration: "pasta", tint: "blueTint" },
  ],
};
