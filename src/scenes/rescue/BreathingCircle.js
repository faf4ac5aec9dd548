import { useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { cancelAnimation, Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { COLORS } from "@/utils/tokens";

const MAX_DIAMETER = 380;
const MAX_WIDTH_FRACTION = 0.8;
const MAX_HEIGHT_FRACTION = 0.38;
const MIN_SCALE = 0.58;

// Reaches targetExpansion (0 to 1) after remainingMs. It never drives the timing, because Reduce Motion ends every animation at once.
export default function BreathingCircle({ targetExpansion, remainingMs, isRunning, children }) {
  const { width, height } = useWindowDimensions();
  const diameter = Math.min(MAX_DIAMETER, width * MAX_WIDTH_FRACTION, height * MAX_HEIGHT_FRACTION);
  const expansion = useSharedValue(0);

  // The timing is linear, so the animation can restart at any point of a phase without a change of speed.
  useEffect(() => {
    if (isRunning) expansion.set(withTiming(targetExpansion, { duration: remainingMs, easing: Easing.linear }));
    // withTiming reuses the start time of a running animation that has the same target, and would then finish early.
    return () => cancelAnimation(expansion);
  }, [expansion, targetExpansion, remainingMs, isRunning]);

  const animatedStyle = useAnimatedStyle(() => {
    const easedExpansion = (1 - Math.cos(Math.PI * expansion.get())) / 2;
    return { transform: [{ scale: interpolate(easedExpansion, [0, 1], [MIN_SCALE, 1]) }] };
  });

  return (
    <View style={{ width: diameter, height: diameter }}>
      <Animated.View style={animatedStyle}>
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id="breathingCircleFill" cx="35%" cy="30%" fx="35%" fy="30%" r="75%">
              <Stop offset={0} stopColor={COLORS.foam} />
              <Stop offset={1} stopColor={COLORS.tide} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill={COLORS.tide} fillOpacity={0.14} />
          <Circle cx={50} cy={50} r={40} fill="url(#breathingCircleFill)" />
        </Svg>
      </Animated.View>
      <View className="absolute h-full w-full items-center justify-center rounded-full border border-tide/40">{children}</View>
    </View>
  );
}
