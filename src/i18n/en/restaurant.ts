export const restaurant = {
  distance: { device: "from you", locality: "from the centre" },
  offers: { none: "No offers", caption: "right now" },
  hours: {
    title: "Opening hours",
    short: "Hours",
    unknown: "not listed",
    week: "this week",
    seeWeek: "see hours",
    until: "until {{time}}",
    allDay: "24 hours",
    timeZone: "Times are local to Albania.",
  },
  menu: {
    sections: "Menu sections",
    emptyTitle: "Menu not yet published",
    emptyMessage: "Follow this restaurant to hear about its next offer.",
  },
  readMore: "Read more",
  unavailable: {
    title: "This restaurant isn’t available",
    message: "It isn’t listed on Pjata right now. There may be other good places near you.",
  },
  directions: {
    title: "Get directions with",
    apps: { apple: "Apple Maps", google: "Google Maps", system: "Maps" },
    failed: "We couldn’t open a maps app on this phone.",
  },
  callNotStarted: "The restaurant’s number is {{phone}}.",
  shareFailed: "We couldn’t open sharing on this device.",
};
