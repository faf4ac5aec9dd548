import { useRef } from "react";
import Touchable from "@/components/Touchable";
import { findNearestIndex, listDefinedIndexes, PLOT_WIDTH } from "./geometry";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const STEP_SIZES = { increment: 1, ArrowRight: 1, ArrowUp: 1, End: Infinity, decrement: -1, ArrowLeft: -1, ArrowDown: -1, Home: -Infinity };

// One control for a whole plot: a tap selects the nearest point, and a keyboard or screen reader steps through the points.
export default function ChartTarget({ label, series, currentIndex, valueText, onSelect, children }) {
  const widthRef = useRef(null);
  const pressXRef = useRef(null);
  const definedIndexes = listDefinedIndexes(series);
  const position = definedIndexes.indexOf(currentIndex);
  const lastPosition = definedIndexes.length - 1;

  function moveSelection(stepSize) {
    onSelect(definedIndexes[Math.min(lastPosition, Math.max(0, position + stepSize))]);
  }

  function handleKeyDown(event) {
    if (!(event.key in STEP_SIZES)) return;
    event.preventDefault();
    moveSelection(STEP_SIZES[event.key]);
  }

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
    <Touchable
      role="slider"
      label={label}
      aria-valuemin={0}
      aria-valuemax={lastPosition}
      aria-valuenow={position}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => moveSelection(STEP_SIZES[nativeEvent.actionName])}
      onKeyDown={handleKeyDown}
      onLayout={handleLayout}
      onPressIn={handlePressIn}
      onPress={handlePress}
      className="flex-1"
    >
      {children}
    </Touchable>
  );
}
