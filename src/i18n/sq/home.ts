import type { home as en } from "../en/home";

export const home: typeof en = {
  following: "Të ndjekurat",
  notifications: "Njoftimet",
  unreadNotifications_one: "Njoftimet, {{count}} i palexuar",
  unreadNotifications_other: "Njoftimet, {{count}} të palexuara",
  greetings: {
    breakfast: "Çfarë do të hash për mëngjes?",
    lunch: "Çfarë do të hash për drekë?",
    dinner: "Çfarë do të hash për darkë?",
    lateNight: "Të hahet diçka në këtë orë?",
  },
  categories: "Kategoritë",
  nearbyOffers: "Oferta pranë teje",
  localityOffers: "Oferta pranë qendrës",
  openMap: "Shiko ofertat në hartë",
  nearbyMenuItems: "Në menutë pranë",
  nearbyRestaurants: "Restorante pranë",
  seeAllOf: "Shiko të gjitha: {{section}}",
  allRestaurants: { title: "Të gjitha restorantet pranë", message: "Shfleto menutë sipas largësisë" },
  ownerInvitation: { title: "Ke një restorant?", message: "Regjistroje dhe publiko ofertën e parë" },
  refreshFailed: { title: "Nuk u përditësua dot", message: "Ofertat janë të orës {{time}}." },
  empty: {
    title: "Nuk ka oferta pranë",
    categoryTitle: "Nuk ka oferta pranë në kategorinë {{category}}",
    message: "Për momentin nuk ka asgjë brenda {{radius}}\u00A0km. Provo pak më larg.",
    maxRadiusMessage: "Për momentin nuk ka asgjë brenda {{radius}}\u00A0km. Kthehu më vonë ose provo një qytet tjetër.",
    clearCategory: "Shfaq të gjitha kategoritë",
    dailyDishes: "Nuk ka Pjatë të ditës pranë",
    menuItems: "Nuk ka menu pranë",
  },
  outsideCoverage: {
    title: "Pjata funksionon në Shqipëri",
    message: "Duket se je diku tjetër. Hidhi një sy çfarë po gatuhet në Tiranë.",
  },
};
