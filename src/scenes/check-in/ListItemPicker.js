import { useState } from "react";
import { useController } from "react-hook-form";
import Chip from "@/components/Chip";
import ExtensibleChipGroup from "./ExtensibleChipGroup";
import { SELECTION_FIELDS } from "./selectionFields";

export default function ListItemPicker({ control, kind, items, labelEntry }) {
  const { name, includesId, toggleId } = SELECTION_FIELDS[kind];
  const { value: selection, onChange: setSelection } = useController({ control, name }).field;
  // An archived item stays visible on a record that has it, also after it is unchecked.
  const [initialSelection] = useState(selection);
  const visibleItems = items.filter((item) => !item.archived || includesId(initialSelection, item.id));

  return (
    <ExtensibleChipGroup control={control} kind={kind} labelEntry={labelEntry}>
      {visibleItems.map((item) => (
        <Chip
          key={item.id}
          label={item.label}
          isChecked={includesId(selection, item.id)}
          onPress={() => setSelection(toggleId(selection, item.id))}
        />
      ))}
    </ExtensibleChipGroup>
  );
}
