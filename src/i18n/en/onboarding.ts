export const onboarding = {
  appName: "Pjata",
  tagline: "Eat well for less, near you",
  chooseLanguage: "Choose your language · Zgjidh gjuhën",
  locationTitle: "See what’s cooking nearby",
  benefits: {
    distance: "Offers sorted by how close they are",
    notifications: "Alerts only for deals within your reach",
    privacy: "Restaurants never see where you are",
  },
  locating: "Finding you…",
};
