import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import EmptyState from "@/components/EmptyState";

const STATUS_ICONS = { running: KeyRound, unreadable: TriangleAlert, failed: TriangleAlert, succeeded: ShieldCheck };

export default function PinChangeStatus({ status, unreadableCount }) {
  const { t } = useTranslation();
  const title = t(`pinChange.${status}.title`, { count: unreadableCount });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View accessible tabIndex={0}>
      <EmptyState icon={STATUS_ICONS[status]} title={title} message={t(`pinChange.${status}.message`)} />
    </View>
  );
}
