import { useTranslation } from "react-i18next";
import Panel from "@/components/Panel";
import CaptionedText from "./CaptionedText";

export default function EvidenceRecap({ record }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <CaptionedText caption={t("cbt.labels.evidenceFor")} text={record.evidenceFor} />
      <CaptionedText caption={t("cbt.labels.evidenceAgainst")} text={record.evidenceAgainst} />
    </Panel>
  );
}
