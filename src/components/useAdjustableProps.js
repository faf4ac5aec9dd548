import { useTranslation } from "react-i18next";

const ACTION_NAMES = ["increment", "decrement"];
const STEP_COUNTS = { increment: 1, ArrowRight: 1, ArrowUp: 1, End: Infinity, decrement: -1, ArrowLeft: -1, ArrowDown: -1, Home: -Infinity };

// Returns the props that let a screen reader or a keyboard change value by step, from 0 to max.
export function useAdjustableProps({ value, max, step = 1, valueText, onChange }) {
  const { t } = useTranslation();

  function adjustValue(stepCount) {
    onChange(Math.min(max, Math.max(0, value + stepCount * step)));
  }

  function handleKeyDown(event) {
    if (!(event.key in STEP_COUNTS)) return;
    event.preventDefault();
    adjustValue(STEP_COUNTS[event.key]);
  }

  return {
    // role="slider" sets no VoiceOver trait, and any role overrides accessibilityRole.
    role: null,
    accessibilityRole: "adjustable",
    "aria-valuemin": 0,
    "aria-valuemax": max,
    // The native accessibility value must be an integer.
    "aria-valuenow": Math.round(value),
    "aria-valuetext": valueText,
    accessibilityActions: ACTION_NAMES.map((name) => ({ name, label: t(`common.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }) => adjustValue(STEP_COUNTS[nativeEvent.actionName]),
    onKeyDown: handleKeyDown,
  };
}
