export { SignedOutNotice } from "./components/SignedOutNotice";
export { SignInScreen } from "./SignInScreen";
export { describeServerFailure, isWorthRetrying } from "./utils/failureText";
export { askToSignIn, isSignInPopup, withSignIn } from "./utils/signInFlow";
