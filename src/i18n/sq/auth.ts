import type { auth as en } from "../en/auth";

export const auth: typeof en = {
  email: {
    title: "Hyr në Pjata",
    message: "Shkruaj emailin dhe të dërgojmë një kod. Je këtu për herë të parë? I njëjti kod të hap llogarinë.",
    label: "Emaili",
    placeholder: "emri@example.com",
    submit: "Dërgo kodin",
    enterExistingCode: "Kam tashmë një kod",
    privacy: "Si i përdorim të dhënat e tua",
  },
  code: {
    title: "Kontrollo emailin",
    sentTo: "Dërguam një kod me 6 shifra te",
    validity: "Vlen për 10 minuta.",
    label: "Kodi me 6 shifra",
    verifying: "Po e kontrollojmë kodin…",
    resendIn: "Ridërgo pas {{time}}",
    resend: "Dërgo kod të ri",
    resent: "Të dërguam një kod të ri",
    changeEmail: "Ndrysho emailin",
  },
  offline: "Të duhet internet për të hyrë.",
  signedIn: "Ke hyrë në llogari",
  sessionExpired: {
    title: "Ke dalë nga llogaria",
    message: "Hyr sërish që të marrësh njoftime dhe të përdorësh llogarinë në këtë telefon.",
    confirmLabel: "Hyr sërish",
    cancelLabel: "Jo tani",
  },
};
