import type { location as en } from "../en/location";

export const location: typeof en = {
  currentLocation: "Vendndodhja jote",
  outsideAlbania: "Jashtë vendit",
  withinRadius: "Brenda {{radius}} km",
  withinRadiusOfCentre: "{{radius}} km nga qendra",
  change: "Ndrysho vendndodhjen ose largësinë",
  useMyLocation: "Përdor vendndodhjen time",
  chooseCity: "Zgjidh një qytet",
  chooseAnotherCity: "Zgjidh një qytet tjetër",
  browseTirana: "Shiko Tiranën",
  failures: {
    denied: "Mungon leja për vendndodhjen.",
    unavailable: "Nuk të gjetëm dot. Kontrollo nëse vendndodhja e telefonit është aktive.",
  },
  sheet: {
    title: "Ku të kërkojmë?",
    fromDevice: "Largësitë nga vendi ku je",
    fromCentre: "Largësitë nga qendra",
    changeCity: "Ndrysho",
    radius: "Largësia",
  },
  revoked: {
    title: "Vendndodhja është e fikur",
    message: "Po përdorim vendin ku ishe së fundi.",
  },
  picker: {
    message: "Ose zgjidh një qytet dhe largësitë do t’i masim nga qendra.",
    search: "Kërko një qytet",
    clear: "Pastro kërkimin",
    mainCities: "Qytetet kryesore",
    results: "Rezultatet",
    empty: {
      title: "Nuk e gjetëm këtë qytet",
      message: "Shkruaj vetëm emrin e një qyteti në Shqipëri.",
    },
    showMainCities: "Shfaq qytetet kryesore",
  },
};
