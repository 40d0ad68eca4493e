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
  // React Native draws text as text, so HTML escapes would show up on the screen.
  interpolation: { escapeValue: false },
});

const templates = new Map<string, string>();

/** Finding a key's text takes far longer than filling it in, and long lists do it on every row. */
export const t = ((key: string, values?: { count?: number }): string => {
  // English has a form for none, one for one, and one for the rest.
  const count = values?.count === 0 || values?.count === 1 ? values.count : values?.count && 2;
  const form = `${key} ${count}`;
  const template =
    templates.get(form) ??
    String(i18n.t(key as never, { count, skipInterpolation: true } as never));
  templates.set(form, template);
  return values ? i18n.services.interpolator.interpolate(template, values, "en", {}) : template;
}) as typeof i18n.t;
