import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import TextField from "@/components/TextField";

// One numbered field per answer. The return key moves to the next field.
export default function GroundingFields({ label, answers, onChange }) {
  const { t } = useTranslation();
  const inputsRef = useRef([]);

  function changeAnswer(changedIndex, text) {
    onChange(answers.map((answer, index) => (index === changedIndex ? text : answer)));
  }

  return (
    <View className="gap-2.5">
      {answers.map((answer, index) => {
        const isLastField = index === answers.length - 1;
        return (
          <View key={index} className="flex-row items-center gap-3 pl-1">
            <AppText aria-hidden variant="heading" color="tide">
              {index + 1}
            </AppText>
            <View className="flex-1">
              <TextField
                ref={(input) => {
                  inputsRef.current[index] = input;
                }}
                label={t("grounding.fieldLabel", { label, itemNumber: index + 1, itemCount: answers.length })}
                isLabelHidden
                placeholder={`${label}…`}
                value={answer}
                onChangeText={(text) => changeAnswer(index, text)}
                returnKeyType={isLastField ? "done" : "next"}
                blurOnSubmit={isLastField}
                onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}
