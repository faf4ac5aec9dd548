import HeartPulse from "lucide-react-native/icons/heart-pulse";
import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import Notice from "./Notice";

const TOPIC_ICONS = { device: Smartphone, encryption: LockKeyhole, pin: KeyRound, disclaimer: HeartPulse };

export default function PrivacyNote() {
  const { t } = useTranslation();
  return Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
    <Notice key={topic} icon={icon} title={t(`privacy.${topic}.title`)} message={t(`privacy.${topic}.message`)} />
  ));
}
