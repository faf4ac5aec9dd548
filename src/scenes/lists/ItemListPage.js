import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import EmptyState from "@/components/EmptyState";
import Section from "@/components/Section";
import TitleBanner from "@/components/TitleBanner";
import { useServices } from "@/context/ServicesContext";
import ItemActionsSheet from "./ItemActionsSheet";
import ItemLabelEditor from "./ItemLabelEditor";
import ItemRow from "./ItemRow";
import ReorderablePage from "./ReorderablePage";
import { useItemOrder } from "./useItemOrder";

// Manages the symptoms, triggers or coping strategies. The label editor is in the footer, which stays above the keyboard.
export default function ItemListPage({ kind, title, storedItems, initialEditedId }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [selectedId, setSelectedId] = useState(null);
  const [editedId, setEditedId] = useState(initialEditedId);
  // An open sheet would cover the error message.
  const { activeItems, archivedItems, moveItem } = useItemOrder(storedItems, { onMoveError: () => setSelectedId(null) });
  const selectedItem = storedItems.find((item) => item.id === selectedId);

  function selectItem(id) {
    Keyboard.dismiss();
    setSelectedId(id);
  }

  // The editor's input takes focus on mount, which requires the sheet's window to be closed first.
  function startRename() {
    requestAnimationFrame(() => setEditedId(selectedId));
  }

  function renderItem(item) {
    return <ItemRow key={item.id} item={item} isHighlighted={[selectedId, editedId].includes(item.id)} onPress={() => selectItem(item.id)} />;
  }

  return (
    <>
      <ReorderablePage
        header={<TitleBanner title={title} />}
        items={activeItems}
        totalItemCount={storedItems.length}
        renderItem={renderItem}
        onMove={moveItem}
        listFooter={
          archivedItems.length > 0 && (
            <Section title={t("lists.archived.title")} detail={t("lists.archived.detail")}>
              {archivedItems.map(renderItem)}
            </Section>
          )
        }
        footer={
          editedId === null ? (
            <ActionButton icon={Plus} label={t(`checkIn.newLabel.${kind}`)} onPress={() => setEditedId(createId())} />
          ) : (
            <ItemLabelEditor key={editedId} id={editedId} kind={kind} items={storedItems} onClose={() => setEditedId(null)} />
          )
        }
      >
        {activeItems.length > 0 ? (
          <AppText color="muted">{t(`lists.introduction.${kind}`)}</AppText>
        ) : (
          <EmptyState icon={ListChecks} title={t("lists.empty.title")} message={t("lists.empty.message")} />
        )}
      </ReorderablePage>
      {selectedItem && (
        <ItemActionsSheet
          item={selectedItem}
          activeItems={activeItems}
          onMove={moveItem}
          onRename={startRename}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
