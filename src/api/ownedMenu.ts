import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

export type OwnedMenu = Schemas["MenuRead"];
export type OwnedMenuSection = Schemas["MenuSectionRead"];
export type OwnedMenuItem = Schemas["MenuItemRead"];

export function getOwnedMenu(restaurantId: string): Promise<OwnedMenu> {
  return callPrivateApi("get", "/me/restaurants/{restaurant_id}/menu", { path: { restaurant_id: restaurantId } });
}

export function publishMenuDrafts(restaurantId: string): Promise<OwnedMenu> {
  return callPrivateApi("post", "/restaurants/{restaurant_id}/menu/publish", { path: { restaurant_id: restaurantId } });
}

export function reorderMenuSections(restaurantId: string, ids: string[]): Promise<OwnedMenu> {
  return callPrivateApi("put", "/restaurants/{restaurant_id}/menu/section-order", {
    path: { restaurant_id: restaurantId },
    body: { ids },
  });
}

export function createMenuSection(body: Schemas["MenuSectionCreate"]): Promise<OwnedMenuSection> {
  return callPrivateApi("post", "/menu-sections", { body });
}

export function updateMenuSection(id: string, body: Schemas["MenuSectionUpdate"]): Promise<OwnedMenuSection> {
  return callPrivateApi("patch", "/menu-sections/{section_id}", { path: { section_id: id }, body });
}

export function deleteMenuSection(id: string): Promise<void> {
  return callPrivateApi("delete", "/menu-sections/{section_id}", { path: { section_id: id } });
}

export function reorderMenuItems(sectionId: string, ids: string[]): Promise<OwnedMenu> {
  return callPrivateApi("put", "/menu-sections/{section_id}/item-order", {
    path: { section_id: sectionId },
    body: { ids },
  });
}

export function createMenuItem(body: Schemas["MenuItemCreate"]): Promise<OwnedMenuItem> {
  return callPrivateApi("post", "/menu-items", { body });
}

export function updateMenuItem(id: string, body: Schemas["MenuItemUpdate"]): Promise<OwnedMenuItem> {
  return callPrivateApi("patch", "/menu-items/{item_id}", { path: { item_id: id }, body });
}

export function deleteMenuItem(id: string): Promise<void> {
  return callPrivateApi("delete", "/menu-items/{item_id}", { path: { item_id: id } });
}

export function publishMenuItem(id: string): Promise<OwnedMenuItem> {
  return callPrivateApi("post", "/menu-items/{item_id}/publish", { path: { item_id: id } });
}

export function unpublishMenuItem(id: string): Promise<OwnedMenuItem> {
  return callPrivateApi("post", "/menu-items/{item_id}/unpublish", { path: { item_id: id } });
}
