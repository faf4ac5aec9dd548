import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Wind from "lucide-react-native/icons/wind";
import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import EmptyState from "@/components/EmptyState";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { isCorruptionError, NewerSchemaError, ReadTimeoutError } from "@/services/database/errors";

function getFailureKind(error, defaultKind) {
  if (error instanceof NewerSchemaError) return "newerVersion";
  if (error instanceof ReadTimeoutError) return "timeout";
  return isCorruptionError(error) ? "corruption" : defaultKind;
}

export default function FailurePage({ error, defaultKind = "screen", onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = getFailureKind(error, defaultKind);
  return (
    <Page
      header={<TitleBanner title={t("common.appName")} hasBackButton={navigation.canGoBack()} />}
      footer={<ActionButton label={t("failure.retry")} onPress={onRetry} />}
    >
      <EmptyState icon={TriangleAlert} title={t(`failure.${kind}.title`)} message={t(`failure.${kind}.message`)} />
      <ActionButton variant="rescue" icon={Wind} label={t("failure.breathe")} onPress={() => navigation.navigate("UnstoredBreathing")} />
      {kind === "corruption" && (
        <ActionButton variant="dangerLink" label={t("titles.erase")} onPress={() => navigation.navigate("Erase", { reason: "corruption" })} />
      )}
    </Page>
  );
}
