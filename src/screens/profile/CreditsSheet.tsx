import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { GroupedCard } from "@/components/ui/GroupedCard";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { showErrorToast } from "@/stores/toastStore";

import { ExternalLinkRow } from "./ExternalLinkRow";

const SOURCES = [
  { name: "GeoNames", textKey: "localities", url: "https://www.geonames.org" },
  { name: "OpenStreetMap", textKey: "addresses", url: "https://www.openstreetmap.org/copyright" },
  { name: "Fluent Emoji", textKey: "illustrations", url: "https://github.com/microsoft/fluentui-emoji" },
  { name: "Noto Sans", textKey: "font", url: "https://fonts.google.com/noto/specimen/Noto+Sans" },
] as const;

export function CreditsSheet(props: Pick<SheetProps, "isOpen" | "onClose">): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("profile.credits.title")} {...props}>
      <Text color="textMuted">{t("profile.credits.message")}</Text>
      <GroupedCard isOutlined>
        {SOURCES.map(({ name, textKey, url }) => (
          <ExternalLinkRow
            key={name}
            label={name}
            description={t(`profile.credits.${textKey}`)}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          />
        ))}
      </GroupedCard>
    </Sheet>
  );
}
