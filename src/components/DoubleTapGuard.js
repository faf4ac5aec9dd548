import { useEffect, useSyncExternalStore } from "react";
import { View } from "react-native";

const DOUBLE_TAP_TIMEOUT_MS = 400;
const GUARD_RADIUS = 28;

const listeners = new Set();
let guardedPoint = null;

// point is { x, y } in window coordinates, or null to remove the guard.
export function setGuardedPoint(point) {
  guardedPoint = point;
  listeners.forEach((listener) => listener());
}

function subscribeToGuardedPoint(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// An invisible view over the last button press. It absorbs the second press of a double tap, which would land on whatever replaced that button.
export default function DoubleTapGuard() {
  const point = useSyncExternalStore(subscribeToGuardedPoint, () => guardedPoint);

  useEffect(() => {
    if (point === null) return undefined;
    const timer = setTimeout(() => setGuardedPoint(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (point === null) return null;
  const bounds = { left: point.x - GUARD_RADIUS, top: point.y - GUARD_RADIUS, width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS };
  return <View collapsable={false} className="absolute z-50 select-none" style={bounds} />;
}
