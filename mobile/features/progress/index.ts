export { DuelChart } from "./components/DuelChart";
export { ProgressScreen, type ProgressParams } from "./ProgressScreen";
