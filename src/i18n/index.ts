import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";
import { sq } from "./sq";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en }, sq: { translation: sq } },
  initAsync: false,
  // Text is rendered in <Text>, never as HTML.
  interpolation: { escapeValue: false },
});
