import { useTranslation } from "react-i18next";
import Panel from "@/components/Panel";
import CaptionedText from "./CaptionedText";

// The question that challenges each selected distortion.
export default function ChallengeRecap({ distortionKeys }) {
  const { t } = useTranslation();
  if (distortionKeys.length === 0) return null;
  return (
    <Panel>
      {distortionKeys.map((key) => (
        <CaptionedText key={key} caption={t(`distortions.${key}.name`)} text={t(`distortions.${key}.challenge`)} />
      ))}
    </Panel>
  );
}
