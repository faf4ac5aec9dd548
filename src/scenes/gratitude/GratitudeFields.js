import { memo } from "react";
import { useTranslation } from "react-i18next";
import FormTextField from "@/components/FormTextField";
import { MAX_ITEM_COUNT } from "@/entities/GratitudeEntry";
import { listIntegers } from "@/utils/numbers";
import PromptPanel from "./PromptPanel";

// The first field shows the error of an empty entry, which text in any field resolves.
const ITEM_RULES = { deps: ["items.0"] };

function GratitudeFields({ form, canShuffle }) {
  const { t } = useTranslation();
  return (
    <>
      <PromptPanel form={form} canShuffle={canShuffle} />
      {listIntegers(0, MAX_ITEM_COUNT - 1).map((index) => (
        <FormTextField
          key={index}
          control={form.control}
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

// The screen re-renders with each page of past entries.
export default memo(GratitudeFields);
