export const palette = {
  page: "#0A0A0A",
  card: "#141414",
  raised: "#1F1F1F",
  outline: "#707070",
  hairline: "rgba(255,255,255,0.1)",
  scrim: "rgba(0,0,0,0.7)",
  ink: "#FFFFFF",
  quiet: "#A3A3A3",
  gold: "#F2B830",
  goldLight: "#FFD666",
  goldDeep: "#D49A1A",
  goldWash: "rgba(242,184,48,0.16)",
  goldEdge: "rgba(242,184,48,0.22)",
  rival: "#B98AFF",
  lead: "#3DDC97",
  trail: "#FF7A70",
  medalGold: "#FCD34D",
  medalSilver: "#D1D5DB",
  medalBronze: "#DB9550",
} as const;

export type Tone = keyof typeof palette;

export const gradients = {
  hero: ["#33260A", "#1A160C", "#0F0F0F"],
  button: [palette.goldLight, palette.gold],
} as const;

/** Soft enough to sit beside gold, and light enough to read on a card. */
export const tints = {
  red: "#FF8A80",
  orange: "#FFAB66",
  yellow: "#F5DD6B",
  lime: "#B5DD72",
  green: "#6FD69B",
  teal: "#62D6CF",
  sky: "#7CC4FF",
  blue: "#9BADFF",
  pink: "#F59BD0",
  sand: "#D9BC94",
  steel: "#BAC6D2",
} as const;

export const gap = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;
export const corner = { small: 12, card: 16, sheet: 20, hero: 24, pill: 999 } as const;

export const MIN_TARGET_PT = 44;
/** In a wide browser the app is a centred column. */
export const MAX_COLUMN_PT = 560;
export const PRESSED_SCALE = 0.985;
export const FADE_MS = { quick: 140, standard: 220 } as const;
/** Text grows with the system setting up to here; figures in fixed columns stop sooner. */
export const MAX_FONT_SCALE = { text: 2, figure: 1.3 } as const;

export const typeface = {
  display: "Syne_700Bold",
  regular: "DMSans_400Regular",
  medium: "DMSans_500Medium",
  bold: "DMSans_700Bold",
} as const;

// Without both variants, Syne's digits hang below the line.
const display = {
  fontFamily: typeface.display,
  fontVariant: ["lining-nums" as const, "tabular-nums" as const],
};

export const textStyles = {
  score: { ...display, fontSize: 40, lineHeight: 46 },
  title: { ...display, fontSize: 30, lineHeight: 36 },
  heading: { ...display, fontSize: 22, lineHeight: 28 },
  figure: { ...display, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typeface.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: typeface.bold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typeface.medium, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: typeface.medium, fontSize: 11, lineHeight: 15 },
  caps: {
    fontFamily: typeface.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
} as const;
