import { useId } from "react";
import { useDiaryQuery } from "./useDiaryQuery";

// Reads a record and its draft once per mounted editor. Returns undefined while loading; record and draft are null when absent.
export function useEditorSource(repositoryName, id) {
  const editorId = useId();
  return useDiaryQuery(
    ["editorSource", editorId, id],
    async (repositories) => {
      const [record, draft] = await Promise.all([repositories[repositoryName].findRecord(id), repositories.drafts.findRecord(id)]);
      return { repositoryName, id, record, draft };
    },
    { staleTime: "static" },
  );
}
