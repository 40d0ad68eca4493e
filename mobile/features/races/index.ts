export { RaceList, RaceRow } from "./components/RaceList";
export { NewRaceScreen } from "./NewRaceScreen";
export { RaceScreen } from "./RaceScreen";
