import { createCheckInRepository } from "./checkIns";
import { createDraftRepository } from "./drafts";
import { createGratitudeEntryRepository } from "./gratitudeEntries";
import { createJournalEntryRepository } from "./journalEntries";
import { createListItemRepository } from "./listItems";
import { createRescueSessionRepository } from "./rescueSessions";
import { createSafetyPlanRepository } from "./safetyPlans";
import { createSettingsRepository } from "./settings";
import { createThoughtRecordRepository } from "./thoughtRecords";

// The PIN change re-encrypts the table of every repository returned here.
export function createRepositories(dependencies) {
  return {
    settings: createSettingsRepository(dependencies),
    listItems: createListItemRepository(dependencies),
    checkIns: createCheckInRepository(dependencies),
    journalEntries: createJournalEntryRepository(dependencies),
    gratitudeEntries: createGratitudeEntryRepository(dependencies),
    thoughtRecords: createThoughtRecordRepository(dependencies),
    rescueSessions: createRescueSessionRepository(dependencies),
    safetyPlans: createSafetyPlanRepository(dependencies),
    drafts: createDraftRepository(dependencies),
  };
}
