import Slider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { COLORS } from "@/utils/tokens";

const HEIGHT = 44;
const THUMB_RADIUS = 13;
const TRACK_PROPS = { x1: 3, y1: HEIGHT / 2, y2: HEIGHT / 2, strokeWidth: 6, strokeLinecap: "round" };
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const STEP_DIRECTIONS = { increment: 1, ArrowRight: 1, ArrowUp: 1, decrement: -1, ArrowLeft: -1, ArrowDown: -1 };

// value is null or 0 to max. The native slider cannot represent null, so it is transparent and only handles touch; the SVG draws the state.
export default function ValueSlider({ label, value, valueText, max, step, color, onChange }) {
  const [width, setWidth] = useState(0);
  const thumbX = THUMB_RADIUS + ((value ?? 0) / max) * (width - 2 * THUMB_RADIUS);

  function adjustValue(direction) {
    onChange(value === null ? 0 : Math.min(max, Math.max(0, value + direction * step)));
  }

  function handleKeyDown(event) {
    if (!(event.key in STEP_DIRECTIONS)) return;
    event.preventDefault();
    adjustValue(STEP_DIRECTIONS[event.key]);
  }

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      // The native accessibility value must be an integer.
      aria-valuenow={Math.round(value ?? 0)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => adjustValue(STEP_DIRECTIONS[event.nativeEvent.actionName])}
      onKeyDown={handleKeyDown}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Line {...TRACK_PROPS} x2={width - TRACK_PROPS.x1} stroke={COLORS.line} />
        {value !== null && <Line {...TRACK_PROPS} x2={thumbX} stroke={COLORS[color]} />}
        <Circle
          cx={thumbX}
          cy={HEIGHT / 2}
          r={THUMB_RADIUS - 1}
          strokeWidth={2}
          stroke={value === null ? COLORS.outline : COLORS.ink}
          fill={value === null ? COLORS.raised : COLORS.ink}
        />
      </Svg>
      <View aria-hidden className="absolute h-full w-full justify-center">
        <Slider
          value={value ?? 0}
          maximumValue={max}
          step={step}
          tapToSeek
          // A touch at 0 fires onSlidingComplete only.
          onValueChange={onChange}
          onSlidingComplete={onChange}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
        />
      </View>
    </View>
  );
}
