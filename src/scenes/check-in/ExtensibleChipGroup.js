import Plus from "lucide-react-native/icons/plus";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import { CHIP_CLASSES } from "@/components/Chip";
import ChipGroup from "@/components/ChipGroup";
import LabelForm from "@/components/LabelForm";
import Touchable from "@/components/Touchable";
import { COLORS } from "@/utils/tokens";

// Chips followed by an "add" chip that opens a text field. kind is "emotion" or a list kind.
export default function ExtensibleChipGroup({ control, kind, labelEntry, children }) {
  const { t } = useTranslation();
  const { value: typedLabel, onChange: setTypedLabel } = useController({ control, name: `typedLabels.${kind}` }).field;
  const label = t(`checkIn.newLabel.${kind}`);
  return (
    <>
      <ChipGroup>
        {children}
        {typedLabel === null && (
          <Touchable label={label} onPress={() => setTypedLabel("")} className={`${CHIP_CLASSES} border border-dashed border-outline`}>
            <Plus size={16} color={COLORS.tide} />
            <AppText color="tide" className="shrink">
              {label}
            </AppText>
          </Touchable>
        )}
      </ChipGroup>
      {typedLabel !== null && (
        <LabelForm
          label={label}
          submitLabel={t("common.add")}
          value={typedLabel}
          onChange={setTypedLabel}
          items={labelEntry.listArchivedItems(kind)}
          onSubmit={(validLabel) => labelEntry.addLabel(kind, validLabel)}
          onRestore={labelEntry.restoreItem}
          onCancel={() => setTypedLabel(null)}
        />
      )}
    </>
  );
}
