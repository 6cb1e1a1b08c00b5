import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { lightColors } from "@/constants/colors";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Path d="M48 94C38 84 12 66 12 40a36 36 0 0 1 72 0c0 26-26 44-36 54Z" fill={lightColors.accent} />
      <Circle cx={48} cy={40} r={26} fill={lightColors.plate} />
      <Circle cx={48} cy={40} r={19} fill="none" stroke={lightColors.border} strokeWidth={2} />
      <Path
        d="M42 28v8a6 6 0 0 0 12 0v-8M48 28v25"
        fill="none"
        stroke={lightColors.primary}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
