import PencilLine from "lucide-react-native/icons/pencil-line";
import { useTranslation } from "react-i18next";
import ListRow from "@/components/ListRow";
import { useOpenEditor } from "@/hooks/useOpenEditor";

export default function DraftOffers({ drafts }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return drafts.map(({ id, repositoryName }) => (
    <ListRow
      key={id}
      icon={PencilLine}
      title={t(`home.continueDraft.${repositoryName}`)}
      subtitle={t("home.draftKept")}
      onPress={() => openEditor(repositoryName, { id })}
    />
  ));
}
