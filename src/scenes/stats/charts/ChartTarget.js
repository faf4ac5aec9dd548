import { useRef } from "react";
import Touchable from "@/components/Touchable";
import { useAdjustableProps } from "@/components/useAdjustableProps";
import { findNearestIndex, listDefinedIndexes, PLOT_WIDTH } from "./geometry";

// One control for a whole plot: a tap selects the nearest point, and a keyboard or screen reader steps through the points.
export default function ChartTarget({ label, series, currentIndex, valueText, onSelect, children }) {
  const widthRef = useRef(null);
  const pressXRef = useRef(null);
  const definedIndexes = listDefinedIndexes(series);
  const adjustableProps = useAdjustableProps({
    value: definedIndexes.indexOf(currentIndex),
    max: definedIndexes.length - 1,
    valueText,
    onChange: (position) => onSelect(definedIndexes[position]),
  });

  function handleLayout({ nativeEvent }) {
    widthRef.current = nativeEvent.layout.width;
  }

  // A scroll also starts with onPressIn, so the selection waits for onPress. A key press has no location.
  function handlePressIn({ nativeEvent }) {
    pressXRef.current = nativeEvent?.locationX ?? null;
  }

  function handlePress() {
    const pressX = pressXRef.current;
    pressXRef.current = null;
    onSelect(pressX === null ? currentIndex : findNearestIndex(series, (pressX / widthRef.current) * PLOT_WIDTH));
  }

  return (
    <Touchable label={label} {...adjustableProps} onLayout={handleLayout} onPressIn={handlePressIn} onPress={handlePress} className="flex-1">
      {children}
    </Touchable>
  );
}
