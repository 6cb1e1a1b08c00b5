import type { notifications as en } from "../en/notifications";

export const notifications: typeof en = {
  title: "Njoftimet",
  channelName: "Oferta të reja pranë teje",
  markAllRead: "Shënoji të gjitha si të lexuara",
  unread: "I palexuar",
  discount: "{{percent}}%\u00A0ulje",
  chooseFollows: "Zgjidh çfarë të ndjekësh",
  explanation: {
    title: "Merre vesh menjëherë",
    message: "Pjata të njofton për ofertat e reja nga ato që ndjek, brenda {{radius}} km. Jo më shumë se 5 në ditë.",
  },
  disabled: {
    title: "Njoftimet janë të fikura",
    undetermined: "Ndizi që të mos humbësh asnjë ofertë.",
    denied: "Lejoji te cilësimet e telefonit.",
  },
  empty: {
    title: "Ende pa njoftime",
    message: "Ofertat e reja nga restorantet dhe kategoritë që ndjek do të shfaqen këtu.",
  },
  guest: {
    title: "Mos humb asnjë ofertë",
    message: "Hyr që të marrësh njoftim kur një restorant që ndjek publikon një ofertë pranë teje.",
  },
};
