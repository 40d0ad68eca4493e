import type { LucideIcon, LucideProps } from "lucide-react-native";
import { memo, type ReactNode } from "react";

/** An icon is several SVG nodes, too many to draw again each time that its button is. */
export const Icon = memo(function Icon({
  icon: Drawing,
  ...props
}: LucideProps & { icon: LucideIcon }): ReactNode {
  return <Drawing {...props} />;
});
