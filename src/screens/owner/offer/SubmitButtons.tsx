import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { SubmitAction } from "@/validation/listFieldErrors";

interface SubmitButtonsProps {
  isPublished: boolean;
  canPublish: boolean;
  pendingAction: SubmitAction | null;
  onSubmit: (action: SubmitAction) => void;
}

export function SubmitButtons({ isPublished, canPublish, pendingAction, onSubmit }: SubmitButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isPublished && (
        <Button
          label={t("offerEditor.saveDraft")}
          variant="secondary"
          isExpanded
          isLoading={pendingAction === "draft"}
          disabled={!isOnline}
          onPress={() => onSubmit("draft")}
        />
      )}
      <Button
        label={t(isPublished ? "offerEditor.saveChanges" : "offerEditor.publish")}
        isExpanded
        isLoading={pendingAction === "publish"}
        disabled={!isOnline || !canPublish}
        onPress={() => onSubmit("publish")}
      />
    </>
  );
}
