import { useEffect, useId } from "react";
import { useDiaryQuery } from "./useDiaryQuery";

// Newly generated ids that no editor has mounted with yet. They have no record or draft, so the read is skipped.
export const unusedIds = new Set();

export function createEmptySource(repositoryName, id) {
  return { repositoryName, id, record: null, draft: null };
}

// Reads a record and its draft once per mounted editor. Returns undefined while loading; record and draft are null when absent.
export function useEditorSource(repositoryName, id) {
  const editorId = useId();

  useEffect(() => {
    unusedIds.delete(id);
  }, [id]);

  return useDiaryQuery(
    ["editorSource", editorId, id],
    async (repositories) => {
      const [record, draft] = await Promise.all([repositories[repositoryName].findRecord(id), repositories.drafts.findRecord(id)]);
      return { repositoryName, id, record, draft };
    },
    { staleTime: "static", initialData: unusedIds.has(id) ? createEmptySource(repositoryName, id) : undefined },
  );
}
