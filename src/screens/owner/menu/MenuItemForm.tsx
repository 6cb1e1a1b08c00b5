import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { OwnedMenu } from "@/api/ownedMenu";
import { EditorScreen } from "@/components/form/EditorScreen";
import { useAppForm } from "@/components/form/useAppForm";
import { useFormSubmission } from "@/components/form/useFormSubmission";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { type MenuSectionFields, useDeleteMenuItemMutation } from "@/hooks/ownedMenu";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useIsOnline } from "@/hooks/useIsOnline";
import { requestConfirmation } from "@/stores/confirmationStore";
import { showErrorToast, showToast, type Toast } from "@/stores/toastStore";
import type { SubmitAction } from "@/validation/listFieldErrors";
import { listMenuItemErrors, listSectionChoiceErrors } from "@/validation/menu";

import { buildEditorSource, type MenuItemEditorParams } from "./menuItemFormValues";
import { SectionField } from "./SectionField";
import { useSaveMenuItem } from "./useSaveMenuItem";

export function MenuItemForm({ menu, params }: { menu: OwnedMenu; params: MenuItemEditorParams }): ReactNode {
  const { restaurantId } = menu;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [source] = useState(() => buildEditorSource(menu, params));
  const { menuItem, proposedSection, defaultValues } = source;
  const isSectionUnsaved = proposedSection && !menu.sections.some(({ id }) => id === proposedSection.id);
  const sections: MenuSectionFields[] = isSectionUnsaved ? [...menu.sections, proposedSection] : menu.sections;
  const form = useAppForm({ defaultValues });
  const submission = useFormSubmission(form, (values, action) => [
    ...listMenuItemErrors(values, action),
    ...listSectionChoiceErrors(
      sections.find(({ id }) => id === values.sectionId),
      action,
    ),
  ]);
  const allowLeaving = useDiscardGuard(submission.hasChanges);
  const saveMenuItem = useSaveMenuItem(params, source);
  const deleteMutation = useDeleteMenuItemMutation(restaurantId);
  const isPublished = menuItem?.status === "published";

  function closeEditor(toast: Toast): void {
    showToast(toast);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  function submitForm(action: SubmitAction, message: string): void {
    submission.submit(action, async (values) => {
      await saveMenuItem(values, action);
      const addAnotherAction = {
        label: t("menuEditor.item.addAnother"),
        onPress: () =>
          navigation.dispatch(StackActions.push("MenuItemEditor", { restaurantId, sectionId: values.sectionId })),
      };
      closeEditor({ tone: "success", message, action: menuItem || params.draft ? undefined : addAnotherAction });
    });
  }

  async function deleteMenuItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      illustration: "trash",
      title: t("menuEditor.item.deleteTitle"),
      message: t("menuEditor.item.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync(source.id);
    closeEditor({ tone: "info", message: t("menuEditor.item.deleted") });
  }

  return (
    <EditorScreen
      submission={submission}
      title={t(menuItem ? "menuEditor.item.editTitle" : "menuEditor.item.newTitle")}
      action={
        menuItem && (
          <IconButton
            icon="trash-outline"
            label={t("menuEditor.item.delete")}
            color="danger"
            disabled={!isOnline || deleteMutation.isPending}
            onPress={() => void deleteMenuItem().catch(showErrorToast)}
          />
        )
      }
      footer={
        <>
          <Button
            label={t(isPublished ? "menuEditor.item.unpublish" : "menuEditor.item.saveDraft")}
            variant="secondary"
            isExpanded
            isLoading={submission.pendingAction === "draft"}
            disabled={!isOnline}
            onPress={() => submitForm("draft", t("menuEditor.item.draftSaved"))}
          />
          <Button
            label={t(isPublished ? "common.save" : "menuEditor.item.publish")}
            isExpanded
            isLoading={submission.pendingAction === "publish"}
            disabled={!isOnline}
            onPress={() =>
              submitForm("publish", t(isPublished ? "menuEditor.item.saved" : "menuEditor.item.published"))
            }
          />
        </>
      }
    >
      <form.AppField name="name">
        {(field) => (
          <field.LocalizedTextField
            label={t("menuEditor.item.name")}
            onTextChange={(isTranslated) => form.setFieldValue("isTranslated.name", isTranslated)}
          />
        )}
      </form.AppField>
      <form.AppField name="priceLek">
        {(field) => <field.PriceField label={t("menuEditor.item.price")} />}
      </form.AppField>
      <form.AppField name="sectionId">{() => <SectionField menu={menu} options={sections} />}</form.AppField>
      <form.AppField name="photoKey">{(field) => <field.PhotoField />}</form.AppField>
      <form.AppField name="description">
        {(field) => (
          <field.LocalizedTextField
            label={t("menuEditor.item.description")}
            multiline
            onTextChange={(isTranslated) => form.setFieldValue("isTranslated.description", isTranslated)}
          />
        )}
      </form.AppField>
    </EditorScreen>
  );
}
