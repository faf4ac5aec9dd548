import { Pressable } from "react-native";
import { setGuardedPoint } from "./DoubleTapGuard";

// The base of every control: it has a role, an accessible name and press feedback.
// A button ignores the second press of a double tap, unless isRepeatable.
export default function Touchable({
  label,
  role = "button",
  isChecked,
  isDisabled,
  isRepeatable = role !== "button",
  onPress,
  className = "",
  ...pressableProps
}) {
  if (!label) throw new Error("Touchable requires a non-empty label");

  // A keyboard or screen-reader press has no position.
  function handlePress(event) {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    setGuardedPoint(isRepeatable || !pageX ? null : { x: pageX, y: pageY });
    onPress();
  }

  // Pressable handles the space key for buttons only.
  function handleKeyDown(event) {
    if (event.key !== " " || role === "button" || isDisabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      className={`active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
