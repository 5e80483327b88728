import type { LucideIcon } from "lucide-react-native";

import { useTheme } from "./theme";
import type { ColorName } from "./tokens";

export type IconComponent = LucideIcon;

interface IconProps {
  color?: ColorName;
  icon: IconComponent;
  size?: number;
}

export function Icon({ color = "text", icon: Component, size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Component color={colors[color]} size={size} />;
}
