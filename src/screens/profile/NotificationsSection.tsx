import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RADIUS_OPTIONS_KM } from "@/constants/geography";
import { countFollows, useFollowsQuery } from "@/hooks/follows";
import { useUnreadCountQuery } from "@/hooks/notifications";
import { usePushPermission } from "@/hooks/usePushPermission";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";

import { OptionRow } from "./OptionRow";
import { SettingsSection } from "./SettingsSection";

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const follows = useFollowsQuery().data;
  const unreadCount = useUnreadCountQuery().data;
  const notifyRadiusKm = usePreferencesStore((state) => state.notifyRadiusKm);

  return (
    <SettingsSection title={t("profile.notifications.title")}>
      <ListRow
        icon="heart-outline"
        label={t("following.title")}
        value={follows && String(countFollows(follows))}
        onPress={() => navigation.navigate("Following")}
      />
      <ListRow
        icon="file-tray-outline"
        label={t("profile.notifications.inbox")}
        value={unreadCount ? t("profile.notifications.unreadCount", { count: unreadCount }) : undefined}
        onPress={() => navigation.navigate("Notifications")}
      />
      <PushPermissionRow />
      <OptionRow
        icon="radio-outline"
        label={t("profile.notifications.radius")}
        message={t("profile.notifications.radiusHint")}
        options={RADIUS_OPTIONS_KM.map((radius) => ({ value: radius, label: t("common.kilometres", { radius }) }))}
        value={notifyRadiusKm}
        valueLabel={t("common.kilometres", { radius: notifyRadiusKm })}
        onChange={(radius) => updatePreferences({ notifyRadiusKm: radius })}
      />
    </SettingsSection>
  );
}

function PushPermissionRow(): ReactNode {
  const { t } = useTranslation();
  const { permission, enablePush, openSettings } = usePushPermission();
  const isGranted = permission === "granted";
  const isDenied = permission === "denied";
  return (
    <ListRow
      icon={isDenied ? "notifications-off-outline" : "notifications-outline"}
      label={t("profile.notifications.push")}
      description={isDenied ? t("notifications.disabled.denied") : undefined}
      value={permission && t(isGranted ? "profile.on" : "profile.off")}
      trailing={isDenied ? <Icon name="open-outline" size={18} color="textMuted" /> : undefined}
      onPress={isGranted ? openSettings : enablePush}
    />
  );
}
