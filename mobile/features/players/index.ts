export { NameForm } from "./components/NameForm";
export { NewRivalrySheet } from "./components/NewRivalrySheet";
export { PlayerFigures } from "./components/PlayerFigures";
export { PlayerRow } from "./components/PlayerRow";
export { RenameSheet } from "./components/RenameSheet";
export { TakeSnapshotButton } from "./components/TakeSnapshotButton";
export { PlayerScreen } from "./PlayerScreen";
export { openPlayer } from "./utils/navigation";
export { describeNameProblem, describePlayer, playerTestId, troubleOf } from "./utils/playerText";
