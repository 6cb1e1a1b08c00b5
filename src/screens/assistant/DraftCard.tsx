import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChatDraft } from "@/api/chat";
import { DiscountBadge } from "@/components/DiscountBadge";
import { PriceTag } from "@/components/PriceTag";
import { Thumbnail } from "@/components/Thumbnail";
import { Badge } from "@/components/ui/Badge";
import { DashedDivider } from "@/components/ui/DashedDivider";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { radii, shadows, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useDiscardDraftMutation } from "@/hooks/chatDrafts";
import { useOwnedRestaurantsQuery } from "@/hooks/ownedRestaurants";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showErrorToast } from "@/stores/toastStore";
import { joinDetails } from "@/utils/format";
import { getOtherLanguage, hasText } from "@/utils/localizedText";

import { DraftActions } from "./DraftActions";
import { useDraftDescription } from "./useDraftDescription";

const BADGES = {
  proposed: { tone: "warning" },
  confirmed: { tone: "success", icon: "checkmark-circle" },
  discarded: { tone: "neutral" },
} as const;

export function DraftCard({ messageId, draft }: { messageId: string; draft: ChatDraft }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { language, localizeText } = useFormatters();
  const discardMutation = useDiscardDraftMutation();
  const hasSeveralRestaurants = (useOwnedRestaurantsQuery().data?.length ?? 0) > 1;
  const description = useDraftDescription(draft);
  const title = localizeText(description.title);
  const translation = description.title[getOtherLanguage(language)];
  const disabled = !isOnline || discardMutation.isPending;
  const badge = <Badge label={t(`assistant.draft.states.${draft.state}`)} {...BADGES[draft.state]} />;

  if (draft.state === "discarded") {
    return (
      <View style={[styles.card, styles.header]}>
        {badge}
        <Text color="textMuted" numberOfLines={1} style={styles.discardedTitle}>
          {title}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        {badge}
        <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.expanded}>
          {joinDetails(description.typeLabel, hasSeveralRestaurants && draft.restaurant.name)}
        </Text>
        {draft.state === "proposed" && (
          <IconButton
            icon="close"
            label={t("assistant.draft.discard")}
            variant="plain"
            color="textMuted"
            disabled={disabled}
            style={styles.discardButton}
            onPress={() => discardMutation.mutate(messageId, { onError: showErrorToast })}
          />
        )}
      </View>
      <View style={styles.summary}>
        <Thumbnail imageKey={draft.imageKey} categoryId={draft.restaurant.categoryIds[0]} width={80}>
          <DiscountBadge discountPercent={description.discountPercent} style={styles.discount} />
        </Thumbnail>
        <View style={styles.expanded}>
          <Text variant="heading">{title}</Text>
          {hasText(translation) && translation !== title && (
            <Text variant="caption" color="textMuted">
              {translation}
            </Text>
          )}
          <PriceTag priceLek={description.priceLek} originalPriceLek={description.originalPriceLek} />
          <Text variant="caption" color="textMuted">
            {description.detailLines.join("\n")}
          </Text>
        </View>
      </View>
      <DashedDivider />
      <DraftActions messageId={messageId} draft={draft} disabled={disabled} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    maxWidth: 330,
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.low,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  discardButton: { margin: -10, marginLeft: 0 },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  discount: { position: "absolute", top: spacing.xs, left: spacing.xs },
  expanded: { flex: 1 },
  discardedTitle: { flex: 1, textDecorationLine: "line-through" },
}));
