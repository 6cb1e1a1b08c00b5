import type { restaurant as en } from "../en/restaurant";

export const restaurant: typeof en = {
  distance: { device: "larg teje", locality: "nga qendra" },
  offers: { none: "Pa oferta", caption: "tani" },
  hours: {
    title: "Orari i punës",
    short: "Orari",
    unknown: "nuk dihet",
    week: "këtë javë",
    seeWeek: "shiko orarin",
    until: "deri {{time}}",
    allDay: "24 orë",
    timeZone: "Orari është sipas orës së Shqipërisë.",
  },
  menu: {
    sections: "Seksionet e menusë",
    emptyTitle: "Menuja nuk është publikuar ende",
    emptyMessage: "Ndiqe këtë restorant që të njoftohesh për ofertën e radhës.",
  },
  readMore: "Lexo më shumë",
  unavailable: {
    title: "Ky restorant nuk gjendet",
    message: "Për momentin nuk shfaqet në Pjata. Mund të ketë vende të tjera të mira pranë teje.",
  },
  directions: {
    title: "Merr udhëzime me",
    apps: { apple: "Apple Maps", google: "Google Maps", system: "Hartat" },
    failed: "Nuk hapëm dot asnjë aplikacion hartash në këtë telefon.",
  },
  callNotStarted: "Numri i restorantit është {{phone}}.",
  shareFailed: "Shpërndarja nuk u hap dot në këtë pajisje.",
};
