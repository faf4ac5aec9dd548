import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "@/components/ConfirmSheet";
import TitleBanner from "@/components/TitleBanner";
import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";
import ConfirmPinPage from "./ConfirmPinPage";
import ConfirmWordPage from "./ConfirmWordPage";

// reason is "userRequest", "forgottenPin" or "corruption". The last two cannot check a PIN, so they confirm with a sheet.
export default function EraseScreen({ route }) {
  const { reason } = route.params;
  const { t } = useTranslation();
  const { access } = useServices();
  const { reloadSession } = useSession();
  const [isWordConfirmed, setIsWordConfirmed] = useState(false);

  const { mutate: eraseDiary, isPending: isErasing } = useDiaryMutation(async () => {
    await (reason === "corruption" ? access.eraseCorruptDiary() : access.eraseDiary());
    reloadSession();
  });

  usePreventRemove(isErasing, () => {});

  function handleSheetConfirm() {
    setIsWordConfirmed(false);
    eraseDiary();
  }

  const header = <TitleBanner title={t("titles.erase")} subtitle={isErasing && t("erase.running")} hasBackButton={!isErasing} />;
  if (isWordConfirmed && reason === "userRequest") return <ConfirmPinPage header={header} isDisabled={isErasing} onConfirm={eraseDiary} />;
  return (
    <>
      <ConfirmWordPage header={header} reason={reason} isDisabled={isErasing} onConfirm={() => setIsWordConfirmed(true)} />
      {isWordConfirmed && (
        <ConfirmSheet
          title={t("erase.confirm.title")}
          message={t("erase.confirm.message")}
          confirmLabel={t("erase.confirm.erase")}
          cancelLabel={t("erase.confirm.cancel")}
          onConfirm={handleSheetConfirm}
          onCancel={() => setIsWordConfirmed(false)}
        />
      )}
    </>
  );
}
