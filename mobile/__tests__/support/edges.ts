// Only what is native or on the network is faked. The router, stores and storage code are real.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./world").netInfoModule);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: () => undefined },
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));
jest.mock("@/lib/hiscores", () => ({
  hiscores: require("@rivalry/core/hiscores").createHttpSource({
    baseUrl: "http://127.0.0.1",
    get: (url) => require("./world").world.hiscores.get(url),
    now: () => Date.now(),
  }),
}));
jest.mock("react-native/Libraries/AppState/AppState", () => ({
  default: require("./phone").appState,
}));
jest.mock("expo-notifications", () => require("./phone").notificationsModule);
jest.mock("expo-background-task", () => require("./phone").backgroundTaskModule);
jest.mock("expo-task-manager", () => require("./phone").taskManagerModule);
jest.mock("expo-sharing", () => require("./phone").sharingModule);
jest.mock("expo-document-picker", () => require("./phone").documentPickerModule);
beforeEach(() => require("./phone").resetPhone());
