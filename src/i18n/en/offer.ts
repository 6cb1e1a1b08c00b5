export const offer = {
  endsIn: "Ends in",
  availableNow: "Available now",
  phases: { upcoming: "Not started yet", soldOut: "Sold out", ended: "This offer has ended" },
  noBooking: "No booking. Ask for this offer and pay at the restaurant.",
  viewRestaurant: "View restaurant",
  seeNearby: "See offers near you",
  unavailable: {
    title: "This offer is no longer available",
    message: "It has been taken down, but there may be others near you.",
  },
};
