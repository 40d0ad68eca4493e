export { RivalriesScreen as default } from "@/features/rivalries";
