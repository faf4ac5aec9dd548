import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/context/ServicesContext";
import { INITIAL_SEARCH_STATE, searchJournal } from "./searchJournal";
import { foldQuery } from "./textMatching";

// Returns the search state, or null for a blank query.
// React Query aborts the search when the query changes or the screen unmounts, and restarts it after a mutation.
export function useJournalSearch(query) {
  const { journalEntries } = useServices().repositories;
  const foldedQuery = foldQuery(query);
  const isEnabled = foldedQuery !== "";
  const { data: searchState = INITIAL_SEARCH_STATE } = useQuery({
    queryKey: ["journalEntries", "search", foldedQuery],
    queryFn: ({ client, queryKey, signal }) =>
      searchJournal(journalEntries, foldedQuery, { signal, onProgress: (state) => client.setQueryData(queryKey, state) }),
    enabled: isEnabled,
  });
  return isEnabled ? searchState : null;
}
