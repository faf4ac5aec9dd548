import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import IconBadge from "@/components/IconBadge";
import Touchable from "@/components/Touchable";

export default function EditStepButton({ step, onEditStep }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t("cbt.editStep", { label: t(`cbt.labels.${step.name}`) })}
      onPress={() => onEditStep(step)}
      className="-mr-1 h-11 w-11 items-center justify-center rounded-full"
    >
      <IconBadge icon={Pencil} />
    </Touchable>
  );
}
