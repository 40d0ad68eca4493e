import { useEffect, useRef, type RefObject } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";

import { useKeyboardHeight } from "./useKeyboardHeight";

type Handles = {
  pageRef: RefObject<ScrollView | null>;
  onFieldsLayout: (event: LayoutChangeEvent) => void;
};

/** Scrolls to fields that lie low on a page, where the keyboard would open over them. */
export function useFieldsAboveKeyboard(areInUse = true): Handles {
  const pageRef = useRef<ScrollView>(null);
  const fieldsTop = useRef(0);
  const isCovered = useKeyboardHeight() > 0 && areInUse;
  useEffect(() => {
    if (isCovered) pageRef.current?.scrollTo({ y: fieldsTop.current });
  }, [isCovered]);
  return { pageRef, onFieldsLayout: (event) => (fieldsTop.current = event.nativeEvent.layout.y) };
}
