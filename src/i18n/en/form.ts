export const form = {
  currency: "Lek",
  translate: "Translate",
  useSameText: "Use the same text",
  tooLong: "Shorten this to {{limit}} characters or fewer.",
  languageRequired: { sq: "Add this in Albanian too.", en: "Add this in English too." },
  checkLanguage: { sq: "Check that the Albanian still matches.", en: "Check that the English still matches." },
  photo: {
    add: "Add a photo",
    hint: "Optional. Show diners what they’ll get.",
    change: "Change photo",
    remove: "Remove photo",
    camera: "Take a photo",
    gallery: "Choose from gallery",
    cameraDenied: "The camera is off for Pjata. You can still choose from the gallery.",
    uploading: "Uploading photo…",
    uploadFailed: "The photo didn’t upload. {{reason}}",
  },
  cover: { add: "Add a cover photo", hint: "Optional. It’s the first thing diners see.", change: "Change cover" },
  aiConsent: {
    title: "Allow the AI features?",
    message:
      "To translate, scan menus and answer in chat, Pjata sends the text or photo you choose to an AI model. It can make mistakes, so check the result.",
    allow: "Allow",
    decline: "Not now",
  },
};
