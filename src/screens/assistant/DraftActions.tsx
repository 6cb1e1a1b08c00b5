import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChatDraft } from "@/api/chat";
import type { OfferState } from "@/api/ownedOffers";
import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { spacing } from "@/constants/layout";
import { useConfirmDraftMutation } from "@/hooks/chatDrafts";
import { useOwnedRestaurant } from "@/hooks/ownedRestaurants";
import { useConfirmLargeDiscount } from "@/hooks/useConfirmLargeDiscount";
import { getErrorMessage } from "@/i18n/errorMessages";
import { showToast } from "@/stores/toastStore";
import { getCurrentTime } from "@/utils/clock";

import { formatDraftError } from "./formatDraftError";

// The server dates an immediate offer with its own clock, which the app follows only to the second.
const CLOCK_TOLERANCE_MS = 5000;

interface DraftActionsProps {
  messageId: string;
  draft: ChatDraft;
  disabled: boolean;
}

export function DraftActions({ messageId, draft, disabled }: DraftActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmMutation = useConfirmDraftMutation();
  const confirmLargeDiscount = useConfirmLargeDiscount();
  const restaurant = useOwnedRestaurant(draft.payload.restaurantId);
  const isValid = draft.fieldErrors.length === 0;
  const requestError = confirmMutation.error ? getErrorMessage(confirmMutation.error) : undefined;

  function openEditor(): void {
    const params = { restaurantId: draft.payload.restaurantId, draftMessageId: messageId };
    confirmMutation.reset();
    if (draft.kind === "offer") navigation.navigate("OfferEditor", { ...params, draft });
    else navigation.navigate("MenuItemEditor", { ...params, draft: draft.payload });
  }

  function showPublishedToast(): void {
    if (restaurant?.status === "draft") showToast({ tone: "info", message: t("offerEditor.saved.hidden") });
    else showToast({ tone: "success", message: t(`assistant.draft.published.${draft.kind}`) });
  }

  async function confirmDraft(): Promise<void> {
    if (draft.kind === "offer" && !(await confirmLargeDiscount(draft.payload))) return openEditor();
    confirmMutation.mutate(messageId, { onSuccess: showPublishedToast });
  }

  // Stays mounted when the state changes, because `onSuccess` does not run after an unmount.
  if (draft.state === "confirmed") return <ManageButton draft={draft} />;
  return (
    <Field error={isValid ? requestError : draft.fieldErrors.map(formatDraftError).join("\n")}>
      <View style={styles.buttons}>
        <Button
          label={t("common.edit")}
          variant={isValid ? "secondary" : "primary"}
          isCompact
          disabled={disabled || confirmMutation.isPending}
          style={styles.button}
          onPress={openEditor}
        />
        <Button
          label={t("assistant.draft.confirm")}
          icon="checkmark"
          variant={isValid ? "primary" : "secondary"}
          isCompact
          isLoading={confirmMutation.isPending}
          disabled={disabled || !isValid}
          style={styles.button}
          onPress={() => void confirmDraft()}
        />
      </View>
    </Field>
  );
}

function getDashboardState({ startsAt, endsAt }: Schemas["OfferDraftPayload"]): OfferState {
  const now = getCurrentTime();
  if (new Date(endsAt) <= now) return "ended";
  return startsAt && new Date(startsAt).getTime() > now.getTime() + CLOCK_TOLERANCE_MS ? "scheduled" : "active";
}

function ManageButton({ draft }: { draft: ChatDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restaurantId } = draft.payload;
  return (
    <Button
      label={t(`assistant.draft.manage.${draft.kind}`)}
      variant="secondary"
      isCompact
      onPress={() =>
        draft.kind === "offer"
          ? navigation.navigate("OwnerDashboard", { restaurantId, offerState: getDashboardState(draft.payload) })
          : navigation.navigate("MenuEditor", { restaurantId })
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 112 },
});
