import { Pressable } from "react-native";

// The base of every control: it has a role, an accessible name and press feedback.
export default function Touchable({ label, role = "button", isChecked, isDisabled, onPress, className = "", ...pressableProps }) {
  if (!label) throw new Error("Touchable requires a non-empty label");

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
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      className={`active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
