import Svg, { Path } from "react-native-svg";
import { COLORS } from "@/utils/tokens";

export default function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Path d="M36 10a13.5 13.5 0 1 0 13.4 15.4A11 11 0 0 1 36 10z" fill={COLORS.ink} />
      <Path
        d="M13.5 48q5.6-5.6 11.25 0t11.25 0t11.25 0t11.25 0M24.75 59q5.6 5.6 11.25 0t11.25 0"
        fill="none"
        stroke={COLORS.tide}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
