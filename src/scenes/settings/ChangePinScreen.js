import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import NewPinForm from "@/components/NewPinForm";
import Page from "@/components/Page";
import PinPad from "@/components/PinPad";
import TitleBanner from "@/components/TitleBanner";
import { usePinCheck } from "@/hooks/usePinCheck";
import PinChangeStatus from "./PinChangeStatus";
import ReencryptionProgress from "./ReencryptionProgress";
import { usePinChange } from "./usePinChange";

export default function ChangePinScreen({ navigation }) {
  const { t } = useTranslation();
  const progressRef = useRef(null);
  // A lock unmounts the bar while the change continues.
  const pinChange = usePinChange((fraction) => progressRef.current?.setFraction(fraction));
  const pinPadProps = usePinCheck(pinChange.verifyCurrentPin);
  const { status } = pinChange;
  const isRunning = status === "running";

  usePreventRemove(isRunning, () => AccessibilityInfo.announceForAccessibility(t("pinChange.running.message")));

  function returnToSettings() {
    navigation.popTo("Settings");
  }

  const footersByStatus = {
    running: <ReencryptionProgress ref={progressRef} />,
    unreadable: (
      <>
        <ActionButton label={t("pinChange.unreadable.confirm")} onPress={pinChange.acceptUnreadableValues} />
        <ActionButton variant="secondary" label={t("common.cancel")} onPress={returnToSettings} />
      </>
    ),
    failed: <ActionButton label={t("failure.retry")} onPress={pinChange.retryChange} />,
    succeeded: <ActionButton label={t("common.done")} onPress={returnToSettings} />,
  };

  function renderContent() {
    if (status === "currentPin") return <PinPad title={t("pinChange.enterCurrent")} {...pinPadProps} />;
    if (status === "newPin") return <NewPinForm title={t("pinChange.chooseNew")} onSubmit={pinChange.submitNewPin} />;
    return <PinChangeStatus status={status} unreadableCount={pinChange.unreadableCount} />;
  }

  return (
    <Page scrollKey={status} header={<TitleBanner title={t("pinChange.title")} hasBackButton={!isRunning} />} footer={footersByStatus[status]}>
      <View className="grow justify-center">{renderContent()}</View>
    </Page>
  );
}
