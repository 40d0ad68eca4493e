export type DateInputProps = {
  testID: string;
  /** What a screen reader says. */
  label: string;
  /** Any moment of the day. In a browser it is NaN while the date is only partly typed. */
  value: number;
  latest: number;
  onChange: (moment: number) => void;
};
