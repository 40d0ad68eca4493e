import { HAS_FIREBASE } from "./firebaseFiles.cjs";

// Firebase's native code needs its config plugin, which in turn needs the owner's files.
const UNLINKED = { platforms: { android: null, ios: null } };

export const dependencies = HAS_FIREBASE
  ? {}
  : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED };
