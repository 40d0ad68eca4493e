export { BackupSettings } from "./components/BackupSettings";
