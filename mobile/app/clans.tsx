export { ClansScreen as default } from "@/features/clans";
