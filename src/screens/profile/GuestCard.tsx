import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { spacing } from "@/constants/layout";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

import { IllustratedRow } from "./IllustratedRow";

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <GroupedCard style={styles.card}>
      <View>
        <IllustratedRow
          illustration="wave"
          tint="yellowTint"
          title={t("profile.guest.title")}
          message={t("profile.guest.message")}
        />
        <Button label={t("common.signIn")} isCompact onPress={requireSignIn} />
      </View>
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.md, paddingBottom: 14 },
});
