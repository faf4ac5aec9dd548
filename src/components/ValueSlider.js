import Slider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { COLORS } from "@/utils/tokens";
import { useAdjustableProps } from "./useAdjustableProps";
import { useScrollSafeChange } from "./useScrollSafeChange";

const HEIGHT = 44;
const THUMB_RADIUS = 13;
// The row direction stretches the native Android view, whose own height is too small for a thumb.
const SLIDER_STYLE = { height: HEIGHT, flexDirection: "row" };
const TRACK_PROPS = { x1: 3, y1: HEIGHT / 2, y2: HEIGHT / 2, strokeWidth: 6, strokeLinecap: "round" };

// value is null or 0 to max. The native slider cannot represent null, so it is transparent and only handles touch; the SVG draws the state.
export default function ValueSlider({ label, value, valueText, max, step, color, onChange }) {
  const [width, setWidth] = useState(0);
  const thumbX = THUMB_RADIUS + ((value ?? 0) / max) * (width - 2 * THUMB_RADIUS);
  const { handleChange, touchProps } = useScrollSafeChange(value, onChange);
  // The first adjustment of an unanswered slider selects 0.
  const adjustableProps = useAdjustableProps({ value: value ?? 0, max, step, valueText, onChange: value === null ? () => onChange(0) : onChange });

  return (
    <View
      accessible
      tabIndex={0}
      aria-label={label}
      {...adjustableProps}
      {...touchProps}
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
          style={SLIDER_STYLE}
          value={value ?? 0}
          maximumValue={max}
          step={step}
          tapToSeek
          // A touch at 0 fires onSlidingComplete only.
          onValueChange={handleChange}
          onSlidingComplete={handleChange}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
        />
      </View>
    </View>
  );
}
