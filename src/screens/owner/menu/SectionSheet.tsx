import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { OwnedMenuSection } from "@/api/ownedMenu";
import type { LocalizedText } from "@/api/types";
import { FormStatusContext } from "@/components/form/formContexts";
import { useAppForm } from "@/components/form/useAppForm";
import { useFormSubmission } from "@/components/form/useFormSubmission";
import { Button } from "@/components/ui/Button";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import {
  useCreateMenuSectionMutation,
  useDeleteMenuSectionMutation,
  useRenameMenuSectionMutation,
} from "@/hooks/ownedMenu";
import { useIsOnline } from "@/hooks/useIsOnline";
import { requestConfirmation } from "@/stores/confirmationStore";
import { showErrorToast, showToast } from "@/stores/toastStore";
import { EMPTY_TEXT } from "@/utils/localizedText";
import { listMenuSectionErrors } from "@/validation/menu";

interface SectionSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  restaurantId: string;
  /** Absent for a new section. */
  section: OwnedMenuSection | undefined;
  onSaved: (sectionId: string) => void;
}

export function SectionSheet({ restaurantId, section, onSaved, ...sheetProps }: SectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createMutation = useCreateMenuSectionMutation(restaurantId);
  const renameMutation = useRenameMenuSectionMutation(restaurantId);
  const deleteMutation = useDeleteMenuSectionMutation(restaurantId);
  const [id] = useState(() => section?.id ?? randomUUID());
  const form = useAppForm({ defaultValues: { name: section?.name ?? EMPTY_TEXT } });
  const submission = useFormSubmission(form, listMenuSectionErrors);
  const menuItems = section?.items ?? [];
  const isPublished = menuItems.some(({ status }) => status === "published");

  async function saveSection({ name }: { name: LocalizedText }): Promise<void> {
    await (section ? renameMutation : createMutation).mutateAsync({ id, name });
    onSaved(id);
  }

  async function deleteSection(): Promise<void> {
    const count = menuItems.length;
    const isConfirmed = await requestConfirmation({
      illustration: "trash",
      title: t("menuEditor.section.deleteTitle"),
      message:
        count > 0 ? t("menuEditor.section.deleteMessage", { count }) : t("menuEditor.section.deleteEmptyMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync(id);
    showToast({ tone: "info", message: t("menuEditor.section.deleted") });
  }

  return (
    <Sheet title={t(section ? "menuEditor.section.editTitle" : "menuEditor.section.newTitle")} {...sheetProps}>
      <FormStatusContext value={submission}>
        <form.AppField name="name">
          {(field) => <field.LocalizedTextField label={t("menuEditor.section.name")} isInSheet />}
        </form.AppField>
      </FormStatusContext>
      <Button
        label={t("common.save")}
        isLoading={submission.pendingAction !== null}
        disabled={!isOnline}
        onPress={() => submission.submit(isPublished ? "publish" : "draft", saveSection)}
      />
      {section && (
        <Button
          label={t("menuEditor.section.delete")}
          variant="dangerText"
          isCompact
          disabled={!isOnline}
          onPress={() => {
            sheetProps.onClose();
            deleteSection().catch(showErrorToast);
          }}
        />
      )}
    </Sheet>
  );
}
