import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { palette } from "@/constants/theme";
import { day } from "@/locales/format";

import { Chip } from "./Chip";
import type { DateInputProps } from "./dateInputProps";

/** The platform's own date picker: a compact one on iOS, and a dialog behind a button on Android. */
export function DateInput({ testID, label, value, latest, onChange }: DateInputProps): ReactNode {
  const picker = {
    testID,
    mode: "date",
    value: new Date(value),
    maximumDate: new Date(latest),
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
  } as const;
  if (Platform.OS === "android") {
    return (
      <Chip
        testID={testID}
        label={`${label}: ${day(value)}`}
        text={day(value)}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      themeVariant="dark"
      accentColor={palette.gold}
    />
  );
}
