import { createInstance } from "i18next";

import en from "./locales/en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  // React and the PDF's `html` tag each escape what they show.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
