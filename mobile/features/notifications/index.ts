export { NotificationSettings } from "./components/NotificationSettings";
export { useNotifications } from "./hooks/useNotifications";
export { noticesRaised, startNotifying } from "./utils/notifier";
