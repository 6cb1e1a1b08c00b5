export const offer = {
  endsIn: "Ends in",
  phases: { upcoming: "Not started yet", active: "Available now", soldOut: "Sold out", ended: "This offer has ended" },
  formerPrice: "It was on offer for {{price}}.",
  noBooking: "No booking. Ask for this offer and pay at the restaurant.",
  alternatives: "Still on offer nearby",
  viewRestaurant: "View restaurant",
  seeNearby: "See offers near you",
  unavailable: {
    title: "This offer is no longer available",
    message: "It has been taken down, but there may be others near you.",
  },
};
