import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import ActionButton from "@/components/ActionButton";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import TextField from "@/components/TextField";
import { isSameLabel } from "@/utils/text";

export default function ConfirmWordPage({ header, reason, isDisabled, onConfirm }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [typedWord, setTypedWord] = useState("");
  const [rejectedWord, setRejectedWord] = useState(null);
  const expectedWord = t("erase.word");

  function submitWord() {
    if (!isSameLabel(typedWord, expectedWord)) {
      setRejectedWord(typedWord);
      // On a small screen the field is out of view, and focus scrolls to it.
      inputRef.current.focus();
      return;
    }
    Keyboard.dismiss();
    onConfirm();
  }

  return (
    <Page header={header} footer={<ActionButton variant="danger" label={t("erase.continue")} isDisabled={isDisabled} onPress={submitWord} />}>
      {reason === "forgottenPin" && <Notice icon={KeyRound} title={t("privacy.pin.title")} message={t("erase.forgottenPin")} />}
      <Notice icon={Trash} color="danger" title={t("erase.warning.title")} message={t("erase.warning.message")} />
      <TextField
        ref={inputRef}
        label={t("erase.wordField", { word: expectedWord })}
        value={typedWord}
        onChangeText={setTypedWord}
        onSubmitEditing={submitWord}
        readOnly={isDisabled}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        errorMessage={typedWord === rejectedWord && t("erase.wordMismatch", { word: expectedWord })}
      />
    </Page>
  );
}
