import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OwnedOffer } from "@/api/ownedOffers";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { Thumbnail } from "@/components/Thumbnail";
import { Field } from "@/components/ui/Field";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { heights, radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useOwnedOffersQuery } from "@/hooks/ownedOffers";
import { useFormatters } from "@/hooks/useFormatters";

import { OfferPriceCaption } from "./OfferPriceCaption";

interface OfferTemplatesProps {
  restaurant: OwnedRestaurant;
  selectedId: string | undefined;
  onSelect: (offer: OwnedOffer) => void;
}

/** Keeps the first of `offers` for each title, drafts excluded. */
function listTemplates(offers: OwnedOffer[]): OwnedOffer[] {
  return offers
    .filter((offer) => offer.status !== "draft")
    .filter((offer, index, candidates) => candidates.findIndex(({ title }) => title.sq === offer.title.sq) === index);
}

export function OfferTemplates({ restaurant, selectedId, onSelect }: OfferTemplatesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localizeText } = useFormatters();
  const { data: offers = [], isLoading } = useOwnedOffersQuery(restaurant.id);
  const templates = listTemplates(offers);
  if (templates.length === 0 && !isLoading) return null;

  return (
    <Field label={t("offerEditor.templates")}>
      <HorizontalList role="radiogroup" aria-label={t("offerEditor.templates")} style={styles.list}>
        {isLoading && (
          <Skeleton>
            <SkeletonBlock width={180} height={heights.control} radius={radii.card} />
          </Skeleton>
        )}
        {templates.map((offer) => (
          <Touchable
            key={offer.id}
            role="radio"
            aria-checked={offer.id === selectedId}
            onPress={() => onSelect(offer)}
            style={[styles.template, offer.id === selectedId && styles.selected]}
          >
            <Thumbnail imageKey={offer.imageKey} categoryId={restaurant.categoryIds[0]} width={40} />
            <View style={styles.labels}>
              <Text variant="label" numberOfLines={1}>
                {localizeText(offer.title)}
              </Text>
              <OfferPriceCaption offer={offer} />
            </View>
          </Touchable>
        ))}
      </HorizontalList>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { marginHorizontal: -SCREEN_MARGIN },
  template: {
    minHeight: heights.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  labels: { maxWidth: 150 },
}));
