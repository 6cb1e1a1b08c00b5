import type { OfferSummary } from "@/api/discovery";
import type { Schemas } from "@/api/types";

export type MenuSection = Schemas["PublicMenuSection"];

export interface MenuRow {
  menuItem: Schemas["PublicMenuItem"];
  section: MenuSection;
  isSectionStart: boolean;
  /** False throughout a section without photos, which reads better as plain text. */
  hasThumbnail: boolean;
  /** The cheapest of the offers linked to `menuItem`. */
  offer: OfferSummary | undefined;
}

export function buildMenuRows(sections: MenuSection[], offers: OfferSummary[]): MenuRow[] {
  const offersByPrice = [...offers].sort((first, second) => first.offerPriceLek - second.offerPriceLek);
  return sections.flatMap((section) => {
    const hasThumbnail = section.items.some((menuItem) => menuItem.photoKey !== null);
    return section.items.map((menuItem, index) => ({
      menuItem,
      section,
      isSectionStart: index === 0,
      hasThumbnail,
      offer: offersByPrice.find((offer) => offer.menuItemId === menuItem.id),
    }));
  });
}
