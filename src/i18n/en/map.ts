export const map = {
  withOffers: "With offers",
  myLocation: "My location",
  locationUnavailable: "We couldn’t find your location. Check that it’s turned on.",
  viewMenu: "View menu",
  restaurantCount_one: "{{count}} restaurant",
  restaurantCount_other: "{{count}} restaurants",
  restaurantsHere_one: "{{count}} restaurant here",
  restaurantsHere_other: "{{count}} restaurants here",
  status: {
    loading: "Looking for restaurants…",
    empty: "No restaurants in this area",
    noMatches: "Nothing here matches",
    zoomOut: "Zoom out",
  },
  detailsOffline: "Offers and hours will load when you’re back online.",
};
