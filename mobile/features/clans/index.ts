export { ClanFormScreen } from "./ClanFormScreen";
export { ClanScreen } from "./ClanScreen";
export { ClansScreen } from "./ClansScreen";
