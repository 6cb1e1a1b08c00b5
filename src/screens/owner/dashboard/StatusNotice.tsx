import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { usePublishRestaurantMutation } from "@/hooks/ownedRestaurants";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenPublicPage } from "@/hooks/useOpenPublicPage";
import { showErrorToast, showToast } from "@/stores/toastStore";

/** Explains why diners cannot see the restaurant. Renders nothing while it is live. */
export function StatusNotice({ restaurant }: { restaurant: OwnedRestaurant }): ReactNode {
  if (restaurant.status === "suspended") return <SuspendedNotice reason={restaurant.suspensionReason} />;
  return restaurant.status === "draft" ? <UnpublishedNotice restaurantId={restaurant.id} /> : null;
}

function SuspendedNotice({ reason }: { reason: string | null }): ReactNode {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();
  return (
    <Notice tone="danger" icon="ban" title={t("dashboard.suspended.title")} message={t("dashboard.suspended.message")}>
      {reason ? <Text variant="caption">{t("dashboard.suspended.reason", { reason })}</Text> : null}
      <Button
        label={t("dashboard.suspended.action")}
        isCompact
        onPress={() => openPublicPage("contact")}
        style={styles.action}
      />
    </Notice>
  );
}

function UnpublishedNotice({ restaurantId }: { restaurantId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutateAsync, isPending } = usePublishRestaurantMutation();

  function publishRestaurant(): void {
    mutateAsync(restaurantId).then(
      () => showToast({ tone: "success", message: t("dashboard.unpublished.done") }),
      showErrorToast,
    );
  }

  return (
    <Notice
      tone="warning"
      icon="eye-off"
      title={t("dashboard.unpublished.title")}
      message={t("dashboard.unpublished.message")}
    >
      <Button
        label={t("dashboard.unpublished.action")}
        isCompact
        isLoading={isPending}
        disabled={!isOnline}
        onPress={publishRestaurant}
        style={styles.action}
      />
    </Notice>
  );
}

interface NoticeProps {
  tone: "danger" | "warning";
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

function Notice({ tone, icon, title, message, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.content}>
        <Text role="heading" variant="bodyStrong" color={tone}>
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: 14, borderRadius: radii.card },
  content: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: "flex-start", marginTop: spacing.sm },
});
