import type { form as en } from "../en/form";

export const form: typeof en = {
  currency: "Lekë",
  translate: "Përkthe",
  useSameText: "Përdor të njëjtin tekst",
  tooLong: "Shkurtoje në {{limit}} shenja ose më pak.",
  languageRequired: { sq: "Shtoje edhe në shqip.", en: "Shtoje edhe në anglisht." },
  checkLanguage: {
    sq: "Kontrollo nëse teksti në shqip përputhet ende.",
    en: "Kontrollo nëse teksti në anglisht përputhet ende.",
  },
  photo: {
    add: "Shto një foto",
    hint: "Me dëshirë. Tregoju klientëve çfarë i pret.",
    change: "Ndrysho foton",
    remove: "Hiq foton",
    camera: "Bëj një foto",
    gallery: "Zgjidh nga galeria",
    cameraDenied: "Pjata nuk ka leje për kamerën. Mund të zgjedhësh nga galeria.",
    uploading: "Fotoja po ngarkohet…",
    uploadFailed: "Fotoja nuk u ngarkua. {{reason}}",
  },
  cover: {
    add: "Shto foton kryesore",
    hint: "Me dëshirë. Klientët e shohin të parën.",
    change: "Ndrysho foton",
  },
  aiConsent: {
    title: "E lejon inteligjencën artificiale?",
    message:
      "Për të përkthyer, për të skanuar menu dhe për t’u përgjigjur në bisedë, Pjata ia dërgon tekstin ose foton që zgjedh një modeli të inteligjencës artificiale. Ai mund të gabojë, ndaj kontrolloje rezultatin.",
    allow: "Lejo",
    decline: "Jo tani",
  },
};
