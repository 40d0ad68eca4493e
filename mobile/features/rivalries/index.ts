export { RivalriesScreen } from "./RivalriesScreen";
export { RivalryScreen } from "./RivalryScreen";
