// sequence orders the records of one date by insertion, independently of the clock.
const RECORD_COLUMNS = "sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL";

// Encrypted columns come last, so a query on the other columns reads no overflow page.
export const VERSION_1_SQL = `
  CREATE TABLE credentials (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    pinSalt TEXT NOT NULL,
    pinCheck TEXT NOT NULL
  );

  CREATE TABLE settings (
    ${RECORD_COLUMNS},
    locale TEXT NOT NULL,
    weekStartsOn INTEGER,
    hiddenSections TEXT NOT NULL,
    dismissedCheckInIds TEXT NOT NULL
  );

  CREATE TABLE listItems (
    ${RECORD_COLUMNS},
    kind TEXT NOT NULL,
    labelKey TEXT,
    builtIn INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    labelEnc TEXT
  );

  CREATE TABLE checkIns (
    ${RECORD_COLUMNS},
    date TEXT NOT NULL,
    mood INTEGER NOT NULL,
    emotions TEXT NOT NULL,
    anxiety INTEGER,
    symptomIds TEXT NOT NULL,
    triggerIds TEXT NOT NULL,
    coping TEXT NOT NULL,
    sleepHours REAL,
    energy INTEGER,
    medication TEXT,
    quick INTEGER NOT NULL,
    customEmotionsEnc TEXT,
    noteEnc TEXT
  );
  CREATE INDEX checkInsByDate ON checkIns (date);
  CREATE INDEX checkInsByCoping ON checkIns (coping) WHERE coping <> '[]';

  CREATE TABLE journalEntries (
    ${RECORD_COLUMNS},
    date TEXT NOT NULL,
    titleEnc TEXT,
    bodyEnc TEXT
  );
  CREATE INDEX journalEntriesByDate ON journalEntries (date);

  CREATE TABLE gratitudeEntries (
    ${RECORD_COLUMNS},
    date TEXT NOT NULL,
    promptKey TEXT NOT NULL,
    itemsEnc TEXT
  );
  CREATE INDEX gratitudeEntriesByDate ON gratitudeEntries (date);

  CREATE TABLE thoughtRecords (
    ${RECORD_COLUMNS},
    date TEXT NOT NULL,
    kind TEXT NOT NULL,
    intensityBefore INTEGER NOT NULL,
    intensityAfter INTEGER,
    distortions TEXT NOT NULL,
    thoughtEnc TEXT,
    situationEnc TEXT,
    evidenceForEnc TEXT,
    evidenceAgainstEnc TEXT,
    balancedEnc TEXT
  );
  CREATE INDEX thoughtRecordsByDate ON thoughtRecords (date);

  CREATE TABLE rescueSessions (
    ${RECORD_COLUMNS},
    date TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    kind TEXT NOT NULL,
    cycles INTEGER NOT NULL,
    completed INTEGER NOT NULL,
    anxietyBefore INTEGER,
    anxietyAfter INTEGER,
    moodAfter INTEGER
  );
  CREATE INDEX rescueSessionsByDate ON rescueSessions (date);

  CREATE TABLE safetyPlans (
    ${RECORD_COLUMNS},
    warningSignsEnc TEXT,
    copingActionsEnc TEXT,
    distractionContactsEnc TEXT,
    supportContactsEnc TEXT,
    professionalContactsEnc TEXT,
    safetyMeasuresEnc TEXT,
    reasonsEnc TEXT
  );

  CREATE TABLE drafts (
    ${RECORD_COLUMNS},
    repositoryName TEXT NOT NULL,
    formValuesEnc TEXT
  );
`;
