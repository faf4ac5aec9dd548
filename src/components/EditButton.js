import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { COLORS } from "@/utils/tokens";
import Touchable from "./Touchable";

export default function EditButton({ fieldLabel, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable label={t("common.editField", { label: fieldLabel })} onPress={onPress} className="-mr-2 h-11 w-11 items-center justify-center">
      <Pencil size={20} color={COLORS.tide} />
    </Touchable>
  );
}
