import CbtScreen from "@/scenes/cbt/CbtScreen";
import ThoughtRecordEditorScreen from "@/scenes/cbt/ThoughtRecordEditorScreen";
import GratitudeEditorScreen from "@/scenes/gratitude/GratitudeEditorScreen";
import GratitudeScreen from "@/scenes/gratitude/GratitudeScreen";
import JournalEditorScreen from "@/scenes/journal/JournalEditorScreen";
import JournalScreen from "@/scenes/journal/JournalScreen";

export const WRITING_SCREENS = {
  unlocked: {
    Journal: JournalScreen,
    JournalEditor: JournalEditorScreen,
    Gratitude: GratitudeScreen,
    GratitudeEditor: GratitudeEditorScreen,
    Cbt: CbtScreen,
    ThoughtRecordEditor: ThoughtRecordEditorScreen,
  },
};
