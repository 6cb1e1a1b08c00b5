import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OwnedOffer } from "@/api/ownedOffers";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { Thumbnail } from "@/components/Thumbnail";
import { Button } from "@/components/ui/Button";
import { DashedDivider } from "@/components/ui/DashedDivider";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsOnline } from "@/hooks/useIsOnline";

import { OfferBadges } from "./OfferBadges";
import type { OfferActions } from "./useOfferActions";
import { OfferPriceCaption } from "../offer/OfferPriceCaption";
import { isEnded } from "../offer/offerStates";

interface OwnedOfferCardProps {
  offer: OwnedOffer;
  restaurant: OwnedRestaurant;
  actions: OfferActions;
  onShowActions: (offer: OwnedOffer) => void;
}

export function OwnedOfferCard({ offer, restaurant, actions, onShowActions }: OwnedOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localizeText } = useFormatters();
  const isOnline = useIsOnline();
  const title = localizeText(offer.title);
  const hasEnded = isEnded(offer);

  function buildLabels(action: string): { label: string; "aria-label": string } {
    return { label: action, "aria-label": t("dashboard.offer.actionLabel", { action, title }) };
  }

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <Thumbnail imageKey={offer.imageKey} categoryId={restaurant.categoryIds[0]} width={64} />
        <View style={styles.details}>
          <View style={styles.heading}>
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <OfferPriceCaption offer={offer} />
          </View>
          <OfferBadges offer={offer} />
        </View>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("dashboard.offer.actionLabel", { action: t("common.moreActions"), title })}
        variant="plain"
        color="textMuted"
        onPress={() => onShowActions(offer)}
        style={styles.moreActions}
      />
      <DashedDivider />
      <View style={styles.footer}>
        <View style={styles.details}>
          <QuantityStatus offer={offer} hasEnded={hasEnded} />
        </View>
        {hasEnded ? (
          <Button
            {...buildLabels(t("dashboard.offer.duplicate"))}
            icon="refresh"
            isCompact
            isLoading={actions.duplicatingOfferId === offer.id}
            disabled={!isOnline || restaurant.status === "suspended"}
            onPress={() => actions.duplicateOffer(offer)}
          />
        ) : (
          <Button
            {...buildLabels(t("common.edit"))}
            variant="secondary"
            isCompact
            disabled={!isOnline}
            onPress={() => actions.editOffer(offer)}
          />
        )}
        {offer.status === "active" && offer.quantity !== null && (
          <Button
            {...buildLabels(t("dashboard.offer.recordSale"))}
            isCompact
            disabled={!isOnline || offer.quantity === 0}
            onPress={() => actions.recordSale(offer)}
          />
        )}
      </View>
    </View>
  );
}

function QuantityStatus({ offer, hasEnded }: { offer: OwnedOffer; hasEnded: boolean }): ReactNode {
  const { t } = useTranslation();
  const { quantity, initialQuantity } = offer;
  if (quantity !== null && !hasEnded) {
    return (
      <Text variant="label" aria-live="polite">
        {t("common.quantityLeft", { count: quantity })}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textMuted">
      {quantity === null || initialQuantity === null
        ? t("dashboard.offer.unlimited")
        : t("dashboard.offer.soldCount", { sold: initialQuantity - quantity, total: initialQuantity })}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 10,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1 },
  heading: { paddingRight: spacing.xxl },
  moreActions: { position: "absolute", top: spacing.xs, right: spacing.xs },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
}));
