import { useRef } from "react";

const AXIS_DETECTION_DISTANCE = 10;

// A scroll that starts on a slider also moves it. This restores value when the touch turns out to be vertical, and ignores the rest of that touch.
export function useScrollSafeChange(value, onChange) {
  const gestureRef = useRef(null);

  function handleTouchStart({ nativeEvent }) {
    const { pageX, pageY } = nativeEvent.touches[0];
    gestureRef.current = { startX: pageX, startY: pageY, initialValue: value, axis: null };
  }

  function handleTouchMove({ nativeEvent }) {
    const gesture = gestureRef.current;
    const distanceX = Math.abs(nativeEvent.touches[0].pageX - gesture.startX);
    const distanceY = Math.abs(nativeEvent.touches[0].pageY - gesture.startY);
    if (gesture.axis !== null || Math.max(distanceX, distanceY) < AXIS_DETECTION_DISTANCE) return;
    gesture.axis = distanceY > distanceX ? "vertical" : "horizontal";
    if (gesture.axis === "vertical") onChange(gesture.initialValue);
  }

  function handleChange(newValue) {
    if (gestureRef.current?.axis !== "vertical") onChange(newValue);
  }

  return { handleChange, touchProps: { onTouchStart: handleTouchStart, onTouchMove: handleTouchMove } };
}
