import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { spacing } from "@/constants/layout";
import { usePublishRestaurantMutation, useUnpublishRestaurantMutation } from "@/hooks/ownedRestaurants";
import { useIsOnline } from "@/hooks/useIsOnline";
import { requestConfirmation } from "@/stores/confirmationStore";
import { showErrorToast, showToast } from "@/stores/toastStore";

/** Changes the status at once. Saving the form never does. */
export function VisibilityCard({ restaurant: { id, status } }: { restaurant: OwnedRestaurant }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const publishMutation = usePublishRestaurantMutation();
  const unpublishMutation = useUnpublishRestaurantMutation();

  async function publishRestaurant(): Promise<void> {
    await publishMutation.mutateAsync(id);
    showToast({ tone: "success", message: t("restaurantEditor.created") });
  }

  async function unpublishRestaurant(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("restaurantEditor.visibility.unpublishTitle"),
      message: t("restaurantEditor.visibility.unpublishMessage"),
      confirmLabel: t("restaurantEditor.visibility.unpublish"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unpublishMutation.mutateAsync(id);
    showToast({ tone: "info", message: t("restaurantEditor.visibility.unpublished") });
  }

  return (
    <GroupedCard isOutlined style={styles.card}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="heading">{t("restaurantEditor.visibility.label")}</Text>
          <Text variant="caption" color={status === "live" ? "textMuted" : "warning"}>
            {t(`restaurantEditor.visibility.${status}`)}
          </Text>
        </View>
        <Toggle
          label={t("restaurantEditor.visibility.label")}
          isOn={status === "live"}
          disabled={status === "suspended" || !isOnline || publishMutation.isPending || unpublishMutation.isPending}
          onChange={(isOn) => void (isOn ? publishRestaurant() : unpublishRestaurant()).catch(showErrorToast)}
        />
      </View>
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
