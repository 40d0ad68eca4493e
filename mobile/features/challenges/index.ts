export function useSharing(): void {}
export function useSharingRefresh(): () => void {
  return () => undefined;
}
export function ChallengeButton(): null {
  return null;
}
export function WaitingChallenges(): null {
  return null;
}
