import type { following as en } from "../en/following";

export const following: typeof en = {
  title: "Të ndjekurat",
  follow: "Ndiq",
  isFollowed: "Po e ndjek",
  unfollow: "Mos e ndiq më",
  followName: "Ndiq: {{name}}",
  unfollowName: "Mos e ndiq më: {{name}}",
  followed: "Tani ndjek «{{name}}»",
  unfollowed: "Nuk e ndjek më «{{name}}»",
  restaurants: "Restorante",
  categories: "Kategori",
  suggestions: "Ndiq të tjera",
  firstSuggestions: "Nis me një kategori",
  notificationRadius: "Njoftime brenda {{radius}} km",
  swipeHint: "Rrëshqite një rresht majtas që të mos e ndjekësh më.",
  findRestaurants: "Gjej restorante",
  empty: {
    title: "Ende nuk ndjek asgjë",
    message: "Ndiq restorante ose kategori që të njoftohesh për ofertat e reja pranë teje.",
  },
  guest: {
    title: "Mbaji afër të preferuarat",
    message: "Hyr që të ndjekësh restorante e kategori dhe të njoftohesh menjëherë për ofertat e reja.",
  },
};
