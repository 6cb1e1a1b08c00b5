import { useScrollToTop } from "@react-navigation/native";
import Constants from "expo-constants";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useIsSignedIn } from "@/stores/authStore";

import { AboutSection } from "./AboutSection";
import { AccountSection } from "./AccountSection";
import { AccountSummary } from "./AccountSummary";
import { GuestCard } from "./GuestCard";
import { NotificationsSection } from "./NotificationsSection";
import { OwnerBanner } from "./OwnerBanner";
import { PreferencesSection } from "./PreferencesSection";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen isGrouped>
      {/* The key resets the scroll offset at sign-out, which brings the sign-in button into view. */}
      <ScrollView key={String(isSignedIn)} ref={scrollRef} contentContainerStyle={styles.content}>
        <View>
          <Text role="heading" variant="display">
            {t("common.tabs.Profile")}
          </Text>
          {isSignedIn ? (
            <AccountSummary />
          ) : (
            <>
              <GuestCard />
              <OwnerBanner isOwner={false} />
            </>
          )}
        </View>
        <NotificationsSection />
        <PreferencesSection />
        <AboutSection />
        {isSignedIn && <AccountSection />}
        <Text variant="caption" color="textMuted" align="center" style={styles.version}>
          {t("profile.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
  version: { paddingVertical: spacing.lg },
});
