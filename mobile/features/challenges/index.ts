export { ChallengeButton } from "./components/ChallengeButton";
export { WaitingChallenges } from "./components/WaitingChallenges";
export { useSharing, useSharingRefresh } from "./hooks/useSharing";
export { InvitationScreen } from "./InvitationScreen";
