import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useOpenPublicPage } from "@/hooks/useOpenPublicPage";

import { CreditsSheet } from "./CreditsSheet";
import { ExternalLinkRow } from "./ExternalLinkRow";
import { SettingsSection } from "./SettingsSection";

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();
  const [isCreditsOpen, setIsCreditsOpen] = useState(false);

  return (
    <>
      <SettingsSection title={t("profile.about.title")}>
        <ExternalLinkRow
          icon="shield-checkmark-outline"
          label={t("profile.about.privacy")}
          onPress={() => openPublicPage("privacy")}
        />
        <ExternalLinkRow
          icon="document-text-outline"
          label={t("profile.about.terms")}
          onPress={() => openPublicPage("terms")}
        />
        <ExternalLinkRow
          icon="mail-outline"
          label={t("profile.about.contact")}
          onPress={() => openPublicPage("contact")}
        />
        <ListRow icon="ribbon-outline" label={t("profile.credits.title")} onPress={() => setIsCreditsOpen(true)} />
      </SettingsSection>
      <CreditsSheet isOpen={isCreditsOpen} onClose={() => setIsCreditsOpen(false)} />
    </>
  );
}
