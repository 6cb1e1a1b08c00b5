import type { offer as en } from "../en/offer";

export const offer: typeof en = {
  endsIn: "Mbaron për",
  phases: {
    upcoming: "Nuk ka nisur ende",
    active: "Ofrohet tani",
    soldOut: "U shit e gjitha",
    ended: "Kjo ofertë ka mbaruar",
  },
  formerPrice: "Ishte në ofertë për {{price}}.",
  noBooking: "Pa rezervim. Kërkoje ofertën dhe paguaj në restorant.",
  alternatives: "Oferta të tjera pranë",
  viewRestaurant: "Shiko restorantin",
  seeNearby: "Shiko ofertat pranë teje",
  unavailable: {
    title: "Kjo ofertë nuk gjendet më",
    message: "Është hequr, por mund të ketë të tjera pranë teje.",
  },
};
