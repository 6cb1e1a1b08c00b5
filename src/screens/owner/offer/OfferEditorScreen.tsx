// SCAFFOLD
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Schemas } from "@/api/types";

type OfferEditorScreenProps = StaticScreenProps<{
  restaurantId: string;
  offerId?: string;
  isDailyDish?: boolean;
  /** The chat message that holds `draft`. Publishing confirms it. */
  draftMessageId?: string;
  draft?: Schemas["OfferDraftRead"];
}>;

export function OfferEditorScreen(_props: OfferEditorScreenProps): ReactNode {
  return null;
}
