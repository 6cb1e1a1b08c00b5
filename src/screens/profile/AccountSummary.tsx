import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GroupedCard } from "@/components/ui/GroupedCard";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUserQuery } from "@/hooks/user";

import { OWNER_BANNER_HEIGHT, OwnerBanner } from "./OwnerBanner";

/** The signed-in user's email and owner banner. The settings under it work in each of its states. */
export function AccountSummary(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: user, isError, isFetching, refetch } = useUserQuery();

  if (user) {
    return (
      <View style={styles.summary}>
        <Text color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <OwnerBanner isOwner={user.role === "owner"} />
      </View>
    );
  }
  if (!isOnline) return <Text color="textMuted">{t("auth.signedIn")}</Text>;
  if (isError && !isFetching) {
    return (
      <GroupedCard style={styles.error}>
        <ListRow
          icon="alert-circle-outline"
          label={t("profile.loadFailed")}
          description={t("common.retry")}
          trailing={<Icon name="refresh" color="primary" />}
          onPress={refetch}
        />
      </GroupedCard>
    );
  }
  return (
    <Skeleton style={styles.summary}>
      <SkeletonBlock width="50%" style={styles.emailSkeleton} />
      <SkeletonBlock height={OWNER_BANNER_HEIGHT} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  error: { marginTop: spacing.md },
  emailSkeleton: { marginVertical: spacing.xs },
});
