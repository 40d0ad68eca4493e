export { syncWithServerOnce as exchange } from "./serverQuery";
