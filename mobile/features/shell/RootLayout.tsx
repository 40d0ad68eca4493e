import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { SplashOverlay } from "@/components/brand/SplashOverlay";
import { QuestionHost } from "@/components/ui/ask";
import { ToastHost } from "@/components/ui/toast";
import { MAX_COLUMN_PT, palette } from "@/constants/theme";
import { queryClient } from "@/data/queryClient";
import { startTracker } from "@/data/start";
import { useTracker } from "@/data/store";
import { isSignInPopup } from "@/features/account";

import { AppStack } from "./components/AppStack";
import { ClosedScreen } from "./components/ClosedScreen";
import { StorageBanner } from "./components/StorageBanner";

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Syne_700Bold,
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_700Bold,
  });
  const status = useTracker((state) => state.status);
  const canDraw = areFontsLoaded || fontError !== null;

  useEffect(() => {
    hideSplash();
    // A sign-in popup only hands its result back. It must not take the storage from its opener.
    if (!isSignInPopup()) void startTracker();
  }, []);

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <QueryClientProvider client={queryClient}>
        <View style={styles.column}>
          {canDraw && (status === "ready" ? <AppStack /> : <ClosedScreen status={status} />)}
          <StorageBanner />
          <ToastHost />
          <QuestionHost />
        </View>
      </QueryClientProvider>
      <SplashOverlay isLoaded={canDraw && status !== "loading"} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: "center",
    backgroundColor: palette.page,
    // A phone set to a right-to-left language would mirror the views, but not the drawings over them.
    ...Platform.select({ native: { direction: "ltr" } as const }),
  },
  column: { flex: 1, width: "100%", maxWidth: MAX_COLUMN_PT },
});
