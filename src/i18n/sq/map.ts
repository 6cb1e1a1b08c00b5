import type { map as en } from "../en/map";

export const map: typeof en = {
  withOffers: "Me oferta",
  myLocation: "Vendndodhja ime",
  locationUnavailable: "Nuk e gjetëm dot vendndodhjen tënde. Kontrollo nëse është aktive.",
  viewMenu: "Shiko menunë",
  restaurantCount_one: "{{count}} restorant",
  restaurantCount_other: "{{count}} restorante",
  restaurantsHere_one: "{{count}} restorant këtu",
  restaurantsHere_other: "{{count}} restorante këtu",
  status: {
    loading: "Po kërkojmë restorante…",
    empty: "Nuk ka restorante këtu",
    noMatches: "Asnjë rezultat këtu",
    zoomOut: "Zgjero zonën",
  },
  detailsOffline: "Ofertat dhe orari do të ngarkohen sapo të lidhesh me internetin.",
};
