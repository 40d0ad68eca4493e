export type TrainingMethod = {
  minLevel: number;
  name: string;
  /** A rough figure, or the top of a range. Null where no source gives one. */
  xpPerHour: number | null;
  /** The bottom of a range, where the rate grows with level or gear. */
  lowXpPerHour: number | null;
  /** The rate takes near-perfect play, or level 99. */
  isCeiling: boolean;
};

type Rate = Omit<TrainingMethod, "minLevel" | "name">;

const UNKNOWN: Rate = { xpPerHour: null, lowXpPerHour: null, isCeiling: false };

export function method(minLevel: number, name: string, rate = UNKNOWN): TrainingMethod {
  return { minLevel, name, ...rate };
}

export function about(thousands: number): Rate {
  return { ...UNKNOWN, xpPerHour: thousands * 1_000 };
}

export function upTo(thousands: number): Rate {
  return { ...about(thousands), isCeiling: true };
}

export function between(lowThousands: number, highThousands: number): Rate {
  return { ...about(highThousands), lowXpPerHour: lowThousands * 1_000 };
}
