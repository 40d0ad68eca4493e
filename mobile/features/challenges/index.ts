export { AcceptScreen } from "./AcceptScreen";
export { ChallengeButton } from "./components/ChallengeButton";
export { WaitingChallenges } from "./components/WaitingChallenges";
export { useSharing, useSharingRefresh } from "./hooks/useSharing";
export { shareInBackground } from "./utils/backgroundSharing";
