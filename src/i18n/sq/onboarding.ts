import type { onboarding as en } from "../en/onboarding";

export const onboarding: typeof en = {
  appName: "Pjata",
  tagline: "Ha mirë e lirë, pranë teje",
  chooseLanguage: "Zgjidh gjuhën · Choose your language",
  locationTitle: "Shiko çfarë gatuhet pranë",
  benefits: {
    distance: "Oferta të renditura sipas largësisë",
    notifications: "Njoftime vetëm për ofertat pranë teje",
    privacy: "Restorantet nuk e shohin kurrë ku je",
  },
  locating: "Po të gjejmë…",
};
