export { routeForLink as redirectSystemPath } from "@/lib/links";
