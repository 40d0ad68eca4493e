import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gap, palette } from "@/constants/theme";

import { ErrorText } from "./Field";
import { Column } from "./layout";

type Props = { error?: string | null; children: ReactNode };

/** Keeps a long form's main button, and the reason that it was refused, in view. */
export function FormFooter({ error, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column style={[styles.footer, { paddingBottom: bottom + gap.ms }]}>
      {error ? <ErrorText message={error} /> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: gap.md,
    paddingTop: gap.ms,
    borderTopWidth: 1,
    borderTopColor: palette.raised,
  },
});
