import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "@/components/IconButton";
import TextField from "@/components/TextField";

export default function SearchField({ query, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <TextField
          label={t("journal.search.label")}
          isLabelHidden
          placeholder={t("journal.search.label")}
          value={query}
          onChangeText={onChange}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      {query !== "" && <IconButton icon={X} label={t("journal.search.clear")} onPress={() => onChange("")} />}
    </View>
  );
}
