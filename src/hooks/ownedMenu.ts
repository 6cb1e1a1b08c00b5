import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { createOrUpdate } from "@/api/createOrUpdate";
import * as menuApi from "@/api/ownedMenu";
import { queryScopes } from "@/api/queryClient";
import { createResourceWriter } from "@/api/resourceWriter";
import type { Schemas } from "@/api/types";
import { upsertById } from "@/utils/upsertById";

type Menu = menuApi.OwnedMenu;
type Section = menuApi.OwnedMenuSection;
type MenuItem = menuApi.OwnedMenuItem;
type Mutation<Data, Variables> = UseMutationResult<Data, Error, Variables>;

export type MenuSectionFields = Pick<Section, "id" | "name">;
export type MenuItemFields = Omit<Schemas["MenuItemCreate"], "id">;

/** The lists whose order changed. */
export interface MenuOrderChanges {
  sectionIds: string[] | null;
  itemOrders: { sectionId: string; ids: string[] }[];
}

export function buildOwnedMenuKey(restaurantId: string): QueryKey {
  return [...queryScopes.owner, "menu", restaurantId];
}

export function useOwnedMenuQuery(restaurantId: string): UseQueryResult<Menu> {
  return useQuery({ queryKey: buildOwnedMenuKey(restaurantId), queryFn: () => menuApi.getOwnedMenu(restaurantId) });
}

/** Applies the response to the cached menu, so that the list shows the change before the refetch ends. */
function useMenuMutation<Data, Variables = void>(
  restaurantId: string,
  mutationFn: (variables: Variables) => Promise<Data>,
  updateSections: (sections: Section[], data: Data, variables: Variables) => Section[],
): Mutation<Data, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(data, variables) {
      queryClient.setQueryData<Menu>(
        buildOwnedMenuKey(restaurantId),
        (menu) => menu && { ...menu, sections: updateSections(menu.sections, data, variables) },
      );
    },
    // A request that timed out may still have been applied.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryScopes.owner });
      void queryClient.invalidateQueries({ queryKey: queryScopes.discovery });
    },
  });
}

function removeItem(section: Section, menuItemId: string): Section {
  return { ...section, items: section.items.filter(({ id }) => id !== menuItemId) };
}

function storeItem(sections: Section[], menuItem: MenuItem): Section[] {
  return sections.map((section) =>
    section.id === menuItem.sectionId
      ? { ...section, items: upsertById(section.items, menuItem) }
      : removeItem(section, menuItem.id),
  );
}

/** Reads `id` and `initialFields` on the first render only. A new item has no `initialFields`. */
export function useSaveMenuItemMutation(
  restaurantId: string,
  id: string,
  initialFields: MenuItemFields | undefined,
): Mutation<MenuItem, MenuItemFields> {
  const [writeMenuItem] = useState(() =>
    createResourceWriter({
      initialFields,
      create: (fields) => menuApi.createMenuItem({ id, ...fields }),
      update: (changes) => menuApi.updateMenuItem(id, changes),
    }),
  );
  return useMenuMutation(restaurantId, writeMenuItem, storeItem);
}

export function usePublishMenuItemMutation(restaurantId: string): Mutation<MenuItem, string> {
  return useMenuMutation(restaurantId, menuApi.publishMenuItem, storeItem);
}

export function useUnpublishMenuItemMutation(restaurantId: string): Mutation<MenuItem, string> {
  return useMenuMutation(restaurantId, menuApi.unpublishMenuItem, storeItem);
}

export function useDeleteMenuItemMutation(restaurantId: string): Mutation<void, string> {
  return useMenuMutation(restaurantId, menuApi.deleteMenuItem, (sections, _data, menuItemId) =>
    sections.map((section) => removeItem(section, menuItemId)),
  );
}

export function useCreateMenuSectionMutation(restaurantId: string): Mutation<Section, MenuSectionFields> {
  return useMenuMutation(
    restaurantId,
    ({ id, name }: MenuSectionFields) =>
      createOrUpdate(
        () => menuApi.createMenuSection({ id, restaurantId, name }),
        () => menuApi.updateMenuSection(id, { name }),
      ),
    upsertById,
  );
}

export function useRenameMenuSectionMutation(restaurantId: string): Mutation<Section, MenuSectionFields> {
  return useMenuMutation(
    restaurantId,
    ({ id, name }: MenuSectionFields) => menuApi.updateMenuSection(id, { name }),
    upsertById,
  );
}

export function useDeleteMenuSectionMutation(restaurantId: string): Mutation<void, string> {
  return useMenuMutation(restaurantId, menuApi.deleteMenuSection, (sections, _data, sectionId) =>
    sections.filter(({ id }) => id !== sectionId),
  );
}

export function usePublishMenuDraftsMutation(restaurantId: string): Mutation<Menu, void> {
  return useMenuMutation(
    restaurantId,
    () => menuApi.publishMenuDrafts(restaurantId),
    (_sections, menu) => menu.sections,
  );
}

export function useReorderMenuMutation(restaurantId: string): Mutation<Menu | null, MenuOrderChanges> {
  return useMenuMutation(
    restaurantId,
    async ({ sectionIds, itemOrders }: MenuOrderChanges) => {
      let menu = sectionIds && (await menuApi.reorderMenuSections(restaurantId, sectionIds));
      for (const { sectionId, ids } of itemOrders) menu = await menuApi.reorderMenuItems(sectionId, ids);
      return menu;
    },
    (sections, menu) => menu?.sections ?? sections,
  );
}
