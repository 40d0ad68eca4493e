export { ClanFormScreen } from "./ClanFormScreen";
export { ClanScreen } from "./ClanScreen";
export { ClansScreen } from "./ClansScreen";
export { UpdateRosterScreen } from "./UpdateRosterScreen";
