const AMOUNT_COLUMN =
  'amountYen INTEGER CHECK (amountYen BETWEEN 0 AND 999999999999)';

const TABLES = [
  `CREATE TABLE counter (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    nextCaseNumber INTEGER NOT NULL CHECK (nextCaseNumber > 0)
  ) STRICT`,
  'INSERT INTO counter VALUES (1, 1)',

  `CREATE TABLE cases (
    id TEXT PRIMARY KEY,
    caseNumber INTEGER NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
    partnerName TEXT NOT NULL CHECK (partnerName <> ''),
    personInCharge TEXT NOT NULL CHECK (personInCharge <> ''),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    priceBasis TEXT,
    memo TEXT,
    status TEXT NOT NULL CHECK (status IN
      ('proposal', 'negotiating', 'agreed', 'closed', 'cancelled', 'withdrawn')),
    terminalReason TEXT,
    sourceCaseId TEXT REFERENCES cases (id),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX cases_by_source ON cases (sourceCaseId)',

  `CREATE TABLE case_changes (
    id INTEGER PRIMARY KEY,
    caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    field TEXT NOT NULL,
    oldValue TEXT,
    newValue TEXT,
    changedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX case_changes_by_case ON case_changes (caseId)',

  `CREATE TABLE events (
    id TEXT PRIMARY KEY,
    caseId TEXT NOT NULL REFERENCES cases (id),
    seq INTEGER NOT NULL CHECK (seq > 0),
    type TEXT NOT NULL CHECK (type IN
      ('offer', 'reply', 'reOffer', 'internalCheck', 'note', 'correction')),
    speaker TEXT NOT NULL CHECK (speaker IN ('us', 'counterparty', 'internal')),
    occurredAt INTEGER NOT NULL CHECK (occurredAt % 60000 = 0),
    utcOffsetMinutes INTEGER NOT NULL,
    ${AMOUNT_COLUMN},
    contactChannel TEXT CHECK (contactChannel IN
      ('meeting', 'phone', 'email', 'webMeeting', 'letter')),
    correctsEventId TEXT REFERENCES events (id),
    correctedType TEXT CHECK (correctedType IN
      ('offer', 'reply', 'reOffer', 'internalCheck', 'note')),
    isVoid INTEGER NOT NULL CHECK (isVoid IN (0, 1)),
    supersededAttachmentIds TEXT CHECK (supersededAttachmentIds IS NULL
      OR json_type(supersededAttachmentIds) = 'array'),
    createdAt INTEGER NOT NULL,
    createdUtcOffsetMinutes INTEGER NOT NULL,
    correctionReason TEXT CHECK (correctionReason <> ''),
    attendees TEXT,
    body TEXT NOT NULL,
    UNIQUE (caseId, seq),
    CHECK ((type = 'correction') = (correctsEventId IS NOT NULL)),
    CHECK ((type = 'correction') = (correctedType IS NOT NULL)),
    CHECK ((type = 'correction') = (correctionReason IS NOT NULL)),
    CHECK (type = 'correction' OR isVoid = 0)
  ) STRICT`,

  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    eventId TEXT NOT NULL REFERENCES events (id),
    "order" INTEGER NOT NULL,
    originalName TEXT NOT NULL,
    mimeType TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL CHECK (sizeBytes BETWEEN 0 AND 52428800),
    localPath TEXT NOT NULL UNIQUE,
    recordedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    UNIQUE (eventId, "order")
  ) STRICT`,

  `CREATE TABLE agreements (
    id TEXT PRIMARY KEY,
    caseId TEXT NOT NULL UNIQUE REFERENCES cases (id),
    agreedOn TEXT NOT NULL CHECK (agreedOn IS date(agreedOn)),
    effectiveOn TEXT CHECK (effectiveOn IS date(effectiveOn)),
    ourConfirmer TEXT NOT NULL CHECK (ourConfirmer <> ''),
    theirConfirmer TEXT NOT NULL CHECK (theirConfirmer <> ''),
    confirmedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE agreed_terms (
    id TEXT PRIMARY KEY,
    agreementId TEXT NOT NULL REFERENCES agreements (id),
    "order" INTEGER NOT NULL,
    itemName TEXT NOT NULL CHECK (itemName <> ''),
    "before" TEXT NOT NULL,
    "after" TEXT NOT NULL,
    ${AMOUNT_COLUMN},
    UNIQUE (agreementId, "order")
  ) STRICT`,

  `CREATE TABLE drafts (
    caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('event', 'agreement')),
    valuesJson TEXT NOT NULL CHECK (json_valid(valuesJson)),
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (caseId, kind)
  ) STRICT`,

  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    valueJson TEXT NOT NULL CHECK (json_valid(valueJson))
  ) STRICT`,
];

const DERIVED_TABLES = [
  `CREATE TABLE case_summaries (
    caseNumber INTEGER PRIMARY KEY,
    caseId TEXT NOT NULL UNIQUE REFERENCES cases (id) ON DELETE CASCADE,
    tab TEXT NOT NULL,
    name TEXT NOT NULL,
    partnerName TEXT NOT NULL,
    priceBasis TEXT,
    status TEXT NOT NULL,
    hasAgreement INTEGER NOT NULL,
    lastActivityAt INTEGER NOT NULL,
    lastEventAt INTEGER,
    lastEventUtcOffsetMinutes INTEGER,
    lastSpeaker TEXT,
    latestAmountYen INTEGER,
    searchKey TEXT NOT NULL,
    partnerSearchKey TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX case_summaries_by_activity
    ON case_summaries (tab, lastActivityAt, caseNumber, lastSpeaker, searchKey)`,

  `CREATE TABLE tab_counts (
    tab TEXT PRIMARY KEY,
    caseCount INTEGER NOT NULL
  ) STRICT`,

  // The rows are stored in result order, so a search is one sequential scan.
  `CREATE TABLE event_search (
    eventId TEXT NOT NULL UNIQUE REFERENCES events (id),
    effectiveEventId TEXT NOT NULL,
    occurredAt INTEGER NOT NULL,
    attachmentNamesJson TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    PRIMARY KEY (occurredAt, eventId)
  ) STRICT, WITHOUT ROWID`,
];

// A summary is only ever replaced, which is a delete and an insert.
const TAB_COUNT_TRIGGERS = [
  `CREATE TRIGGER case_summaries_increment_count AFTER INSERT ON case_summaries
    BEGIN
      INSERT INTO tab_counts VALUES (NEW.tab, 1)
      ON CONFLICT DO UPDATE SET caseCount = caseCount + 1;
    END`,
  `CREATE TRIGGER case_summaries_decrement_count AFTER DELETE ON case_summaries
    BEGIN
      UPDATE tab_counts SET caseCount = caseCount - 1 WHERE tab = OLD.tab;
    END`,
];

function buildTrigger({ name, operation, table, condition = 'TRUE', message }) {
  return `CREATE TRIGGER ${table}_${name} BEFORE ${operation} ON ${table}
    WHEN ${condition} BEGIN SELECT RAISE(ABORT, '${message}'); END`;
}

function buildTerminalCondition(caseIdSql) {
  return `(SELECT status FROM cases WHERE id = ${caseIdSql})
    NOT IN ('proposal', 'negotiating')`;
}

const INSERT_ONLY_TRIGGERS = [
  'events',
  'attachments',
  'agreements',
  'agreed_terms',
].flatMap(table =>
  ['update', 'delete'].map(operation =>
    buildTrigger({
      name: `reject_${operation}`,
      operation,
      table,
      message: `${table} is insert-only`,
    }),
  ),
);

const TERMINAL_CASE_TRIGGERS = Object.entries({
  events: 'NEW.caseId',
  attachments: '(SELECT caseId FROM events WHERE id = NEW.eventId)',
  agreements: 'NEW.caseId',
  agreed_terms: '(SELECT caseId FROM agreements WHERE id = NEW.agreementId)',
}).map(([table, caseIdSql]) =>
  buildTrigger({
    name: 'reject_terminal_case',
    operation: 'insert',
    table,
    condition: buildTerminalCondition(caseIdSql),
    message: `cannot insert into ${table} of a terminal case`,
  }),
);

const CORRECTION_TARGET_TRIGGER = buildTrigger({
  name: 'reject_invalid_target',
  operation: 'insert',
  table: 'events',
  condition: `NEW.correctsEventId IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM events WHERE id = NEW.correctsEventId
      AND caseId = NEW.caseId AND correctsEventId IS NULL)`,
  message: 'correctsEventId must name an original event of the same case',
});

export const version1 = [
  ...TABLES,
  ...DERIVED_TABLES,
  ...TAB_COUNT_TRIGGERS,
  ...INSERT_ONLY_TRIGGERS,
  ...TERMINAL_CASE_TRIGGERS,
  CORRECTION_TARGET_TRIGGER,
];
