import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";

import { palette } from "@/constants/theme";
import { useSharing } from "@/features/challenges";
import { useCompetitionReminders } from "@/features/competitions";
import { useNotifications } from "@/features/notifications";

import { useAutomaticSync } from "../hooks/useAutomaticSync";

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.page,
    card: palette.page,
    primary: palette.gold,
  },
};

// Forms rise, but are not native modals: on iOS those would cover our sheets and toasts.
const FORMS = ["clan/new", "clan/roster", "competition/new", "race/new", "sign-in"];

export function AppStack(): ReactNode {
  return (
    <ThemeProvider value={THEME}>
      <Services />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: FORMS.includes(route.name) ? "slide_from_bottom" : "slide_from_right",
          // Back is a swipe from the edge only, or scrubbing a chart would leave the screen.
          fullScreenGestureEnabled: false,
        })}
      />
    </ThemeProvider>
  );
}

/** Apart from the stack, so that their state changes do not render every screen. */
function Services(): null {
  useAutomaticSync();
  useNotifications();
  useCompetitionReminders();
  useSharing();
  return null;
}
