export function isSignInPopup(): boolean {
  return false;
}
