import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { TextLink } from "@/components/ui/TextLink";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";

import { useOriginDescription } from "./useOriginDescription";

export function FeedSectionHeader({ title, onSeeAll }: { title: string; onSeeAll: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionHeader
      title={title}
      action={
        <TextLink
          label={t("common.seeAll")}
          aria-label={t("home.seeAllOf", { section: title })}
          hasChevron
          onPress={onSeeAll}
        />
      }
      style={styles.header}
    />
  );
}

export function OffersSectionHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isLocality } = useOriginDescription();
  return (
    <SectionHeader
      title={t(isLocality ? "home.localityOffers" : "home.nearbyOffers")}
      action={
        isOnline && (
          <TextLink
            label={t("common.tabs.Map")}
            aria-label={t("home.openMap")}
            icon="map-outline"
            onPress={() => navigation.navigate("Tabs", { screen: "Map" })}
          />
        )
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
});
