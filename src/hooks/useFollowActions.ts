import { useTranslation } from "react-i18next";

import { requestConfirmation } from "@/stores/confirmationStore";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { showErrorToast, showToast } from "@/stores/toastStore";

import { countFollows, type FollowTarget, useFollowMutation, useFollowsQuery } from "./follows";
import { useFormatters } from "./useFormatters";
import { usePushPermission } from "./usePushPermission";
import { useRequireSignIn } from "./useRequireSignIn";

interface FollowActions {
  /** A guest signs in first. */
  followTarget: (target: FollowTarget) => void;
  unfollowTarget: (target: FollowTarget) => void;
}

/** Follows and unfollows with their feedback: toasts, Undo and the first follow's permission request. */
export function useFollowActions(): FollowActions {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const requireSignIn = useRequireSignIn();
  const { permission, enablePush } = usePushPermission();
  const isFirstFollow = countFollows(useFollowsQuery().data) === 0;
  const { mutateAsync: changeFollow } = useFollowMutation();

  function getName(target: FollowTarget): string {
    return target.type === "restaurant" ? target.entity.name : localizeText(target.entity.name);
  }

  async function explainNotifications(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      illustration: "bell",
      title: t("notifications.explanation.title"),
      message: t("notifications.explanation.message", { radius: usePreferencesStore.getState().notifyRadiusKm }),
      confirmLabel: t("common.continue"),
      cancelLabel: null,
    });
    if (isConfirmed) enablePush();
  }

  async function completeFollow(target: FollowTarget): Promise<void> {
    await changeFollow({ target, isFollowed: true });
    if (isFirstFollow && permission === "undetermined") await explainNotifications();
    showToast({ tone: "success", message: t("following.followed", { name: getName(target) }) });
  }

  return {
    followTarget: (target) => requireSignIn(() => completeFollow(target).catch(showErrorToast)),

    unfollowTarget(target) {
      changeFollow({ target, isFollowed: false }).catch(showErrorToast);
      showToast({
        tone: "info",
        message: t("following.unfollowed", { name: getName(target) }),
        action: {
          label: t("common.undo"),
          onPress: () => changeFollow({ target, isFollowed: true }).catch(showErrorToast),
        },
      });
    },
  };
}
