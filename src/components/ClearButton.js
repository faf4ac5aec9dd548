import { useTranslation } from "react-i18next";
import ActionButton from "./ActionButton";

export default function ClearButton({ fieldLabel, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <ActionButton variant="mutedLink" label={t("common.clear")} accessibleLabel={t("common.clearField", { label: fieldLabel })} {...buttonProps} />
  );
}
