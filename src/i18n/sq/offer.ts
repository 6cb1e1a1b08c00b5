import type { offer as en } from "../en/offer";

export const offer: typeof en = {
  endsIn: "Mbaron për",
  availableNow: "Ofrohet tani",
  phases: { upcoming: "Nuk ka nisur ende", soldOut: "U shit e gjitha", ended: "Kjo ofertë ka mbaruar" },
  noBooking: "Pa rezervim. Kërkoje ofertën dhe paguaj në restorant.",
  viewRestaurant: "Shiko restorantin",
  seeNearby: "Shiko ofertat pranë teje",
  unavailable: {
    title: "Kjo ofertë nuk gjendet më",
    message: "Është hequr, por mund të ketë të tjera pranë teje.",
  },
};
