import { useDiaryQuery } from "./useDiaryQuery";

// The { id, repositoryName } of every draft, newest first, or undefined while loading.
export function useDrafts() {
  return useDiaryQuery(["drafts"], ({ drafts }) => drafts.listDrafts());
}
