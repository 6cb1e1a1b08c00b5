import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IllustrationName } from "@/constants/illustrations";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useOpenRestaurantList } from "@/hooks/useOpenRestaurantList";
import { useUserQuery } from "@/hooks/user";

export function RestaurantsLinkCard(): ReactNode {
  const openRestaurantList = useOpenRestaurantList();
  return <LinkCard textKey="allRestaurants" illustration="plate" onPress={openRestaurantList} />;
}

export function OwnerInvitationCard(): ReactNode {
  const navigation = useNavigation();
  const isOwner = useUserQuery().data?.role === "owner";
  if (isOwner) return null;
  return <LinkCard textKey="ownerInvitation" illustration="cook" onPress={() => navigation.navigate("BecomeOwner")} />;
}

interface LinkCardProps {
  textKey: "allRestaurants" | "ownerInvitation";
  illustration: IllustrationName;
  onPress: () => void;
}

function LinkCard({ textKey, illustration, onPress }: LinkCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Illustration name={illustration} size={40} />
      <View style={styles.text}>
        <Text variant="heading">{t(`home.${textKey}.title`)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`home.${textKey}.message`)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
}));
