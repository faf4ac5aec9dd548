import { applyReadTimeout } from "@/services/database/readTimeout";
import { isUnreadable } from "@/utils/records";
import { findExcerpt, includesEveryWord } from "./textMatching";

// The batch size doubles: the first results come early, and a search that the next keystroke aborts has read little.
const FIRST_BATCH_SIZE = 50;
const MAX_BATCH_SIZE = 200;
const SEARCH_FIELD_NAMES = ["date", "title", "body"];

export const INITIAL_SEARCH_STATE = { results: [], unreadableCount: 0, searchedFraction: 0, isComplete: false };

// A result has an excerpt instead of the body. excerpt is null when the first word is only in the title.
function matchEntry({ body, ...preview }, foldedQuery) {
  if (!includesEveryWord([preview.title, body], foldedQuery)) return null;
  const [firstWord] = foldedQuery.split(" ");
  return { ...preview, excerpt: findExcerpt(body, foldedQuery) ?? findExcerpt(body, firstWord) };
}

// Searches newest first. onProgress receives the state before each batch, and the complete state is returned.
export async function searchJournal(journalEntries, foldedQuery, { signal, onProgress }) {
  let state = INITIAL_SEARCH_STATE;
  let searchedCount = 0;
  let pageSize = FIRST_BATCH_SIZE;
  let cursor = null;

  onProgress(state);
  const entryCount = await applyReadTimeout(journalEntries.countEntries());

  while (!signal.aborted) {
    const { records, nextCursor } = await applyReadTimeout(journalEntries.listPage({ cursor, pageSize, fieldNames: SEARCH_FIELD_NAMES }));
    if (signal.aborted) break;

    searchedCount += records.length;
    state = {
      results: state.results.concat(records.map((entry) => matchEntry(entry, foldedQuery)).filter(Boolean)),
      unreadableCount: state.unreadableCount + records.filter(isUnreadable).length,
      searchedFraction: searchedCount < entryCount ? searchedCount / entryCount : 1,
      isComplete: nextCursor === null,
    };
    if (state.isComplete) return state;

    onProgress(state);
    cursor = nextCursor;
    pageSize = Math.min(pageSize * 2, MAX_BATCH_SIZE);
  }
  throw new Error(`Search aborted by signal after ${searchedCount} of ${entryCount} entries`);
}
