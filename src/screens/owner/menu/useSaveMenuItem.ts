import { useState } from "react";

import { useConfirmDraftMutation } from "@/hooks/chatDrafts";
import {
  useCreateMenuSectionMutation,
  usePublishMenuItemMutation,
  useSaveMenuItemMutation,
  useUnpublishMenuItemMutation,
} from "@/hooks/ownedMenu";
import type { SubmitAction } from "@/validation/listFieldErrors";

import {
  buildMenuItemFields,
  type MenuItemEditorParams,
  type MenuItemEditorSource,
  type MenuItemFormValues,
} from "./menuItemFormValues";

/** Every step of the returned function can be repeated, so the owner can retry after a failure in any of them. */
export function useSaveMenuItem(
  { restaurantId, draftMessageId }: MenuItemEditorParams,
  { id, menuItem, proposedSection, defaultValues }: MenuItemEditorSource,
): (values: MenuItemFormValues, action: SubmitAction) => Promise<void> {
  const createSectionMutation = useCreateMenuSectionMutation(restaurantId);
  const saveMutation = useSaveMenuItemMutation(restaurantId);
  const publishMutation = usePublishMenuItemMutation(restaurantId);
  const unpublishMutation = useUnpublishMenuItemMutation(restaurantId);
  const confirmDraftMutation = useConfirmDraftMutation();
  const [savedFields, setSavedFields] = useState(menuItem ? buildMenuItemFields(defaultValues) : null);
  const [unsavedSection, setUnsavedSection] = useState(proposedSection);

  return async (values, action) => {
    if (values.sectionId === unsavedSection?.id) {
      await createSectionMutation.mutateAsync(unsavedSection);
      setUnsavedSection(undefined);
    }
    // First, because the server rejects incomplete text on a published item.
    if (action === "draft" && menuItem?.status === "published") await unpublishMutation.mutateAsync(id);

    const fields = buildMenuItemFields(values);
    const { status } = await saveMutation.mutateAsync({ id, fields, savedFields });
    setSavedFields({ ...fields, translatedAuto: undefined });

    if (action === "draft") return;
    if (draftMessageId) await confirmDraftMutation.mutateAsync(draftMessageId);
    else if (status === "draft") await publishMutation.mutateAsync(id);
  };
}
