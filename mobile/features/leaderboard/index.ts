export { EmptyClan } from "./components/EmptyClan";
export { LeaderboardView } from "./components/LeaderboardView";
export { StandingsShareSheet } from "./components/StandingsShareSheet";
export { LeaderboardScreen } from "./LeaderboardScreen";
export { timeCell } from "./utils/csv";
