import type { assistant as en } from "../en/assistant";

export const assistant: typeof en = {
  subtitle: "IA-ja mund të gabojë",
  postingFor: "Publikon për {{name}}",
  chooseRestaurant: "Për cilin restorant do të publikosh?",
  guest: {
    title: "Mjafton të pyesësh",
    message: "Hyr dhe thuaj çfarë të hahet e sa do të paguash. Asistenti ta gjen pranë teje.",
  },
  welcome: { diner: "Çfarë të hahet sot?", owner: "Çfarë po gatuan sot?" },
  greeting: {
    diner: "Përshëndetje! Mund të të gjej një vakt këtu pranë ose të të ndihmoj me aplikacionin.",
    owner: "Përshëndetje! Mund të gjej një vakt pranë teje, të publikoj një ofertë ose të shtoj një gatim në menu.",
  },
  suggestions: {
    findLunch: "Drekë nën 500 lekë",
    findDailyDishes: "Pjatat e ditës",
    findLastMinuteOffers: "Oferta në minutën e fundit",
    explainNotifications: "Si funksionojnë njoftimet?",
    publishOffer: "Publiko një ofertë",
    setDailyDish: "Cakto Pjatën e ditës",
    addMenuItem: "Shto një gatim",
  },
  composer: {
    label: "Mesazhi",
    placeholder: { diner: "Pyet për ushqim…", owner: "Pyet ose publiko…" },
    send: "Dërgo",
  },
  spokenMessage: { user: "Ti: {{text}}", assistant: "Asistenti: {{text}}" },
  typing: "Asistenti po shkruan",
  notConfigured: "Asistenti nuk është aktivizuar ende. Mund të përdorësh skedat e tjera.",
  editMessage: "Ndrysho mesazhin",
  clear: {
    action: "Fshi historikun",
    title: "Ta fshijmë këtë bisedë?",
    message:
      "Mesazhet dhe draftet e pakonfirmuara fshihen përgjithmonë. Ato që ke ruajtur ose publikuar mbeten. Një përgjigje që ke raportuar ruhet derisa ta shqyrtojmë.",
    confirm: "Fshi bisedën",
  },
  draft: {
    states: { proposed: "Draft", confirmed: "U konfirmua", discarded: "U hodh poshtë" },
    types: { daily: "Ofertë ditore", last_minute: "Në minutën e fundit", menu_item: "Gatim në menu" },
    nowUntil: "Tani – {{time}}",
    nowFor: "Tani, për {{duration}}",
    section: "Seksioni: {{name}}",
    confirm: "Konfirmo",
    discard: "Hidhe poshtë draftin",
    published: { offer: "Oferta u publikua", menu_item: "Gatimi u publikua" },
    manage: { offer: "Shiko ofertat e tua", menu_item: "Shiko menunë tënde" },
  },
};
