import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Page from "@/components/Page";
import PinPad from "@/components/PinPad";
import { useServices } from "@/context/ServicesContext";
import { usePinCheck } from "@/hooks/usePinCheck";

export default function ConfirmPinPage({ header, isDisabled, onConfirm }) {
  const { t } = useTranslation();
  const { access } = useServices();
  const pinPadProps = usePinCheck(async (pin) => {
    await access.verifyPin(pin);
    onConfirm();
  });

  return (
    <Page header={header}>
      <View className="grow justify-center">
        <PinPad
          title={t("lock.enterPin")}
          {...pinPadProps}
          isDisabled={isDisabled || pinPadProps.isDisabled}
          statusMessage={pinPadProps.statusMessage ?? t("erase.pinHint")}
        />
      </View>
    </Page>
  );
}
