import type { map as en } from "../en/map";

export const map: typeof en = {
  withOffers: "Me oferta",
  myLocation: "Vendndodhja ime",
  viewMenu: "Shiko menunë",
  restaurantCount_one: "{{count}} restorant",
  restaurantCount_other: "{{count}} restorante",
  restaurantsHere_one: "{{count}} restorant këtu",
  restaurantsHere_other: "{{count}} restorante këtu",
  status: {
    loading: "Po kërkojmë restorante…",
    empty: "Nuk ka restorante këtu",
    noMatches: "Asnjë rezultat këtu",
    failed: "Restorantet nuk u ngarkuan",
    offline: "Kjo zonë do të ngarkohet sapo të kesh internet",
    zoomOut: "Zgjero zonën",
  },
  details: {
    offline: "Ofertat dhe orari do të ngarkohen sapo të kesh internet.",
    failed: "Ofertat dhe orari nuk u ngarkuan.",
    unavailable: "Ky restorant nuk është më në Pjata.",
  },
};
