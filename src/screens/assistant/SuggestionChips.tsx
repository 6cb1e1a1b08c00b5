import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { HorizontalList } from "@/components/ui/HorizontalList";

import { SUGGESTIONS_BY_ROLE, type SuggestionsProps } from "./suggestions";

export function SuggestionChips({ role, disabled, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const texts = SUGGESTIONS_BY_ROLE[role].map(({ key }) => t(`assistant.suggestions.${key}`));
  return (
    <HorizontalList>
      {texts.map((text) => (
        <Chip key={text} label={text} disabled={disabled} onPress={() => onSelect(text)} />
      ))}
    </HorizontalList>
  );
}
