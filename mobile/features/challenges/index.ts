export { AcceptScreen } from "./AcceptScreen";
export { ChallengeButton } from "./components/ChallengeButton";
export { WaitingChallenges } from "./components/WaitingChallenges";
export { useSharing } from "./hooks/useSharing";
export { shareInBackground } from "./utils/backgroundSharing";
