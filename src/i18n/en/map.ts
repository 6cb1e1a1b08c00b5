export const map = {
  withOffers: "With offers",
  myLocation: "My location",
  viewMenu: "View menu",
  restaurantCount_one: "{{count}} restaurant",
  restaurantCount_other: "{{count}} restaurants",
  restaurantsHere_one: "{{count}} restaurant here",
  restaurantsHere_other: "{{count}} restaurants here",
  status: {
    loading: "Looking for restaurants…",
    empty: "No restaurants in this area",
    noMatches: "Nothing here matches",
    failed: "Restaurants didn’t load",
    offline: "This area will load when you’re back online",
    zoomOut: "Zoom out",
  },
  details: {
    offline: "Offers and hours will load when you’re back online.",
    failed: "Offers and hours didn’t load.",
    unavailable: "This restaurant is no longer on Pjata.",
  },
};
