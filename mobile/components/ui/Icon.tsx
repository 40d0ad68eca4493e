import type { LucideIcon, LucideProps } from "lucide-react-native";
import type { ReactNode } from "react";

/** An icon is several SVG nodes, too many to draw again each time that its button is. */
export function Icon({ icon: Drawing, ...props }: LucideProps & { icon: LucideIcon }): ReactNode {
  return <Drawing {...props} />;
}
