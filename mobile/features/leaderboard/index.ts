export { Leaderboard } from "./components/Leaderboard";
export { ShareLeaderboardButton } from "./components/ShareLeaderboardButton";
export { useLeaderboard } from "./hooks/useLeaderboard";
export { LeaderboardScreen } from "./LeaderboardScreen";
