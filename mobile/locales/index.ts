import { createInstance } from "i18next";

import charts from "./en.charts.json";
import clans from "./en.clans.json";
import home from "./en.home.json";
import common from "./en.json";
import leaderboards from "./en.leaderboards.json";
import rivalries from "./en.rivalries.json";
import sharing from "./en.sharing.json";

const translation = {
  ...common,
  ...charts,
  ...clans,
  ...home,
  ...leaderboards,
  ...rivalries,
  ...sharing,
};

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

export const { t } = i18n;
