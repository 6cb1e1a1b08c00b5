import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OwnedMenu } from "@/api/ownedMenu";
import { useFieldContext, useFieldErrorMessage } from "@/components/form/formContexts";
import { Button } from "@/components/ui/Button";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { PickerField } from "@/components/ui/PickerField";
import { TextLink } from "@/components/ui/TextLink";
import type { MenuSectionFields } from "@/hooks/ownedMenu";
import { findMissingLanguage } from "@/utils/localizedText";

import { formatSectionName } from "./menuRows";
import { useSectionSheet } from "./useSectionSheet";

export function SectionField({ menu, options }: { menu: OwnedMenu; options: MenuSectionFields[] }): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const error = useFieldErrorMessage(field.name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { sectionSheet, openSectionSheet } = useSectionSheet(menu.restaurantId, field.handleChange);
  const sectionId = field.state.value;
  const name = options.find(({ id }) => id === sectionId)?.name;
  const savedSection = menu.sections.find(({ id }) => id === sectionId);
  const missingLanguage = name && findMissingLanguage(name);
  const missingNameMessage = missingLanguage && t(`menuEditor.missing.section.${missingLanguage}`);

  function addSection(): void {
    setIsPickerOpen(false);
    openSectionSheet();
  }

  return (
    <View>
      <PickerField
        label={t("menuEditor.section.label")}
        icon="albums-outline"
        value={name ? formatSectionName(name) : ""}
        placeholder={t("menuEditor.addSection")}
        hint={missingNameMessage}
        error={error && (missingNameMessage ?? error)}
        onPress={options.length > 0 ? () => setIsPickerOpen(true) : addSection}
      />
      {missingLanguage && savedSection && (
        <TextLink label={t("menuEditor.section.editTitle")} onPress={() => openSectionSheet(savedSection)} />
      )}
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t("menuEditor.section.label")}
        options={options.map((section) => ({ value: section.id, label: formatSectionName(section.name) }))}
        value={sectionId}
        onChange={(id: string) => field.handleChange(id)}
      >
        <Button label={t("menuEditor.addSection")} icon="add" variant="secondary" onPress={addSection} />
      </OptionSheet>
      {sectionSheet}
    </View>
  );
}
