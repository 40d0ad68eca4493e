export { NotificationSettings } from "./components/NotificationSettings";
export { useNotifications } from "./hooks/useNotifications";
export { notificationsRaised, startNotifying } from "./utils/notifier";
