import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { FADE_MS, palette } from "@/constants/theme";

import { Crest } from "./Crest";

const MAX_SHOWN_MS = 1_500;
const HOLD_MS = MAX_SHOWN_MS - FADE_MS.standard;
/** The size of the crest on the native splash screen, which this takes over from. */
const CREST_PT = 128;

/** The crest swells while data loads, and lifts as soon as it has. Reanimated honours reduced motion. */
export function SplashOverlay({ isLoaded }: { isLoaded: boolean }): ReactNode {
  const [hasTimedOut, setTimedOut] = useState(false);
  const [isGone, setGone] = useState(false);
  const isLifting = isLoaded || hasTimedOut;
  const scale = useSharedValue(1);
  const opacity = useSharedValue(1);

  useEffect(() => {
    scale.set(withTiming(1.2, { duration: HOLD_MS, easing: Easing.out(Easing.cubic) }));
    const timer = setTimeout(() => setTimedOut(true), HOLD_MS);
    return () => clearTimeout(timer);
  }, [scale]);

  useEffect(() => {
    if (!isLifting) return;
    opacity.set(withTiming(0, { duration: FADE_MS.standard }));
    const timer = setTimeout(() => setGone(true), FADE_MS.standard);
    return () => clearTimeout(timer);
  }, [isLifting, opacity]);

  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  if (isGone) return null;
  return (
    <Animated.View testID="launch-crest" style={[styles.overlay, fade]}>
      <Animated.View style={swell}>
        <Crest size={CREST_PT} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.page,
    pointerEvents: "none",
  },
});
