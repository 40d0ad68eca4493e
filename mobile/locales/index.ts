import { createInstance } from "i18next";

import translation from "./en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // With one language and one namespace, looking for others would only slow every call.
  fallbackLng: false,
  nsSeparator: false,
  // React Native draws text as text, so HTML escapes would show up on the screen.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
