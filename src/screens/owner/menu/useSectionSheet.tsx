import { type ReactNode, useState } from "react";

import type { OwnedMenuSection } from "@/api/ownedMenu";

import { SectionSheet } from "./SectionSheet";

interface SheetState {
  section?: OwnedMenuSection;
  status: "open" | "dismissed" | "saved";
  formKey: number;
}

interface SectionSheetControls {
  sectionSheet: ReactNode;
  /** Opens the sheet for `section`, or for a new section. */
  openSectionSheet: (section?: OwnedMenuSection) => void;
}

/** A sheet that is swiped away keeps its text when it opens again for the same section. */
export function useSectionSheet(restaurantId: string, onSaved?: (sectionId: string) => void): SectionSheetControls {
  const [state, setState] = useState<SheetState>({ status: "dismissed", formKey: 0 });

  function openSectionSheet(section?: OwnedMenuSection): void {
    setState((current) => {
      const isResumed = current.status === "dismissed" && current.section === section;
      return { section, status: "open", formKey: isResumed ? current.formKey : current.formKey + 1 };
    });
  }

  const sectionSheet = (
    <SectionSheet
      key={state.formKey}
      restaurantId={restaurantId}
      section={state.section}
      isOpen={state.status === "open"}
      onClose={() => setState((current) => ({ ...current, status: "dismissed" }))}
      onSaved={(sectionId) => {
        setState((current) => ({ ...current, status: "saved" }));
        onSaved?.(sectionId);
      }}
    />
  );
  return { sectionSheet, openSectionSheet };
}
