import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { isUnreadable } from "@/utils/records";
import { createExcerpt } from "@/utils/text";
import IconBadge from "./IconBadge";
import ListRow from "./ListRow";

// The row of a stored record. An unreadable record still opens its editor, which offers Delete.
export default function RecordRow({ record, title, ...rowProps }) {
  const { t } = useTranslation();
  if (!isUnreadable(record)) return <ListRow {...rowProps} title={createExcerpt(title)} />;
  return <ListRow {...rowProps} badge={<IconBadge icon={TriangleAlert} color="danger" />} title={t("editor.unreadable")} />;
}
