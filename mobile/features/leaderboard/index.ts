export { Leaderboard } from "./components/Leaderboard";
export { ShareBoardButton } from "./components/ShareBoardButton";
export { useBoard } from "./hooks/useBoard";
export { LeaderboardScreen } from "./LeaderboardScreen";
