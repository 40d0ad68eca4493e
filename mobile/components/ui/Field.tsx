import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE, corner, gap, palette, typeface } from "@/constants/theme";

import { Column, Row } from "./layout";
import { Txt } from "./Txt";
import { useAnnouncement } from "./useAnnouncement";

type Props = TextInputProps & {
  label: string;
  /** For a field whose placeholder and icon say what it is. A screen reader still hears the label. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Sits beside the input, such as its submit button. */
  after?: ReactNode;
};

export function Field({
  label,
  hideLabel,
  error,
  hint,
  after,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactNode {
  const [isFocused, setFocused] = useState(false);
  return (
    <Column style={styles.field}>
      {!hideLabel && (
        <Txt kind="caps" tone="quiet" aria-hidden>
          {label}
        </Txt>
      )}
      <Row>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE.text}
          placeholderTextColor={palette.quiet}
          selectionColor={palette.gold}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            rest.multiline && styles.tall,
            isFocused && styles.focused,
            error ? styles.invalid : null,
            style,
          ]}
          {...rest}
        />
        {after}
      </Row>
      {error ? <ErrorText message={error} /> : null}
      {!error && hint ? (
        <Txt kind="small" tone="quiet">
          {hint}
        </Txt>
      ) : null}
    </Column>
  );
}

export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Txt kind="small" tone="trail" role="alert">
      {message}
    </Txt>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: gap.ms,
    paddingVertical: gap.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.card,
    backgroundColor: palette.card,
    color: palette.ink,
    fontFamily: typeface.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  tall: { height: 140, paddingTop: gap.ms, textAlignVertical: "top" },
  focused: { borderColor: palette.gold },
  invalid: { borderColor: palette.trail },
});
