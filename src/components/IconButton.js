import { COLORS } from "@/utils/tokens";
import Touchable from "./Touchable";

export default function IconButton({ icon: Icon, isDisabled, className = "", ...touchableProps }) {
  return (
    <Touchable isDisabled={isDisabled} className={`h-11 w-11 items-center justify-center rounded-full ${className}`} {...touchableProps}>
      <Icon size={24} color={isDisabled ? COLORS.outline : COLORS.ink} />
    </Touchable>
  );
}
