import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";
import ListRow from "@/components/ListRow";

export default function SummaryLink({ rangeName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <ListRow icon={ClipboardList} title={t("summary.link")} onPress={() => navigation.navigate("AppointmentSummary", { rangeName })} />;
}
