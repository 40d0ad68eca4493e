export { DuelChart } from "./components/DuelChart";
export { ProgressScreen } from "./ProgressScreen";
