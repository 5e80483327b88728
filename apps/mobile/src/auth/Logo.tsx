import Svg, { Path, Rect } from "react-native-svg";

import { TOUCH_TARGET_SIZE, useTheme } from "../design";
import { LOGO_PATH } from "./logoPath";

export function Logo() {
  const { colors } = useTheme();
  return (
    <Svg height={TOUCH_TARGET_SIZE} viewBox="18 18 72 72" width={TOUCH_TARGET_SIZE}>
      <Rect fill={colors.accent} height={72} rx={18} width={72} x={18} y={18} />
      <Path d={LOGO_PATH} fill={colors.onAccent} fillRule="evenodd" />
    </Svg>
  );
}
