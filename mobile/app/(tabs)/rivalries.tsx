export { MissingScreen as default } from "@/components/states/MissingScreen";
