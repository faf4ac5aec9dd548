import { COLORS } from "@/utils/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

const LARGE_CLASSES = "min-h-[52px] px-4 py-2";
const VARIANTS = {
  primary: { classes: `${LARGE_CLASSES} bg-tide`, color: "night", textVariant: "heading" },
  secondary: { classes: `${LARGE_CLASSES} border border-outline`, color: "ink", textVariant: "heading" },
  rescue: { classes: `${LARGE_CLASSES} bg-rescue`, color: "night", textVariant: "heading" },
  danger: { classes: `${LARGE_CLASSES} border border-danger`, color: "danger", textVariant: "heading" },
  link: { classes: "min-h-11 px-1", color: "tide", textVariant: "bodyStrong" },
  dangerLink: { classes: "min-h-11 px-1", color: "danger", textVariant: "bodyStrong" },
  mutedLink: { classes: "min-h-11 px-1", color: "muted", textVariant: "body" },
};

// accessibleLabel replaces label for screen readers when the visible text needs its context.
export default function ActionButton({
  label,
  accessibleLabel = label,
  variant = "primary",
  icon: Icon,
  isDisabled,
  className = "",
  ...touchableProps
}) {
  const { classes, color, textVariant } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibleLabel}
      isDisabled={isDisabled}
      {...touchableProps}
      className={`min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-card ${classes} ${isDisabled ? "opacity-50" : ""} ${className}`}
    >
      {Icon && <Icon size={20} color={COLORS[color]} />}
      <AppText variant={textVariant} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
