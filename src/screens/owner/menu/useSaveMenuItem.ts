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
  const saveMutation = useSaveMenuItemMutation(restaurantId, id, menuItem && buildMenuItemFields(defaultValues));
  const publishMutation = usePublishMenuItemMutation(restaurantId);
  const unpublishMutation = useUnpublishMenuItemMutation(restaurantId);
  const confirmDraftMutation = useConfirmDraftMutation();
  const [unsavedSection, setUnsavedSection] = useState(proposedSection);
  const [mayBePublished, setMayBePublished] = useState(menuItem?.status === "published");

  return async (values, action) => {
    if (values.sectionId === unsavedSection?.id) {
      await createSectionMutation.mutateAsync(unsavedSection);
      setUnsavedSection(undefined);
    }
    // First, because the server rejects incomplete text on a published item.
    if (action === "draft" && mayBePublished) await unpublishMutation.mutateAsync(id);

    const { status } = await saveMutation.mutateAsync(buildMenuItemFields(values));
    if (action === "draft") return;

    // Before the request, because one that times out may still be applied.
    setMayBePublished(true);
    if (draftMessageId) await confirmDraftMutation.mutateAsync(draftMessageId);
    else if (status === "draft") await publishMutation.mutateAsync(id);
  };
}
