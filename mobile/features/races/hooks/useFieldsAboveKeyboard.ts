import { useEffect, useRef, type RefObject } from "react";
import { Keyboard, type LayoutChangeEvent, type ScrollView } from "react-native";

type Handles = {
  pageRef: RefObject<ScrollView | null>;
  onFieldsLayout: (event: LayoutChangeEvent) => void;
};

/** Scrolls to fields that lie low on a page, where the keyboard would open over them. */
export function useFieldsAboveKeyboard(): Handles {
  const pageRef = useRef<ScrollView>(null);
  const fieldsTop = useRef(0);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      pageRef.current?.scrollTo({ y: fieldsTop.current }),
    );
    return () => subscription.remove();
  }, []);
  return { pageRef, onFieldsLayout: (event) => (fieldsTop.current = event.nativeEvent.layout.y) };
}
