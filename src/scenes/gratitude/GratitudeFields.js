import { useTranslation } from "react-i18next";
import EditorStatus from "@/components/EditorStatus";
import FormTextField from "@/components/FormTextField";
import { MAX_ITEM_COUNT } from "@/entities/GratitudeEntry";
import { listIntegers } from "@/utils/numbers";
import PromptPanel from "./PromptPanel";

// The first field shows the error of an empty entry, which text in any field resolves.
const ITEM_RULES = { deps: ["items.0"] };

export default function GratitudeFields({ editor }) {
  const { t } = useTranslation();
  return (
    <>
      <EditorStatus editor={editor} />
      <PromptPanel form={editor.form} canShuffle={!editor.isStored} />
      {listIntegers(0, MAX_ITEM_COUNT - 1).map((index) => (
        <FormTextField
          key={index}
          control={editor.form.control}
          name={`items.${index}`}
          rules={ITEM_RULES}
          size="short"
          label={t(`gratitude.items.${index}`)}
          placeholder={t(index === 0 ? "gratitude.itemPlaceholder" : "common.optional")}
        />
      ))}
    </>
  );
}
