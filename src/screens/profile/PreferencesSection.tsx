import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useLocationStore } from "@/stores/locationStore";
import { type Preferences, updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";

import { OptionRow } from "./OptionRow";
import { SettingsSection } from "./SettingsSection";

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = usePreferencesStore();
  const localityName = useLocationStore((state) => state.localityName);

  return (
    <SettingsSection title={t("profile.preferences.title")}>
      <OptionRow<Preferences["language"]>
        icon="language-outline"
        label={t("profile.preferences.language")}
        options={[
          { value: "sq", label: t("common.languages.sq") },
          { value: "en", label: t("common.languages.en") },
        ]}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <OptionRow<Preferences["theme"]>
        icon="moon-outline"
        label={t("profile.preferences.theme")}
        options={[
          { value: "system", label: t("profile.preferences.themes.system"), icon: "phone-portrait-outline" },
          { value: "light", label: t("profile.preferences.themes.light"), icon: "sunny-outline" },
          { value: "dark", label: t("profile.preferences.themes.dark"), icon: "moon-outline" },
        ]}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
      <ListRow
        icon="location-outline"
        label={t("profile.preferences.location")}
        description={localityName ?? t("profile.preferences.deviceLocation")}
        onPress={() => navigation.navigate("LocalityPicker")}
      />
    </SettingsSection>
  );
}
