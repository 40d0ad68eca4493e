// Apart from the rivalry screens, so that Home can show a score without loading them.
export { RivalryLine } from "./components/RivalryLine";
export { useDuel, type Duel } from "./hooks/useDuel";
export { useGains, useWeekScore, type Gains } from "./hooks/useGains";
export { useRivalries } from "./hooks/useRivalries";
export { gainsWeekText, scoreText, summaryText, weekText, type Basis } from "./utils/scoreText";
export { favourTone, sideTone, type FavourTone } from "./utils/tones";
