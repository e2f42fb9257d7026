const DATE_PATTERN = `'[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]'`;

const BLOCK_CONTENT_COLUMNS = `
  startMin INTEGER NOT NULL CHECK (startMin >= 0),
  endMin INTEGER NOT NULL CHECK (endMin > startMin AND endMin <= 1440),
  categoryId TEXT NOT NULL REFERENCES categories (id),
  title TEXT NOT NULL,
  notifyOffset INTEGER CHECK (notifyOffset IN (0, 5, 10, 15, 30))`;

const MEMO_COLUMNS = `
  id TEXT NOT NULL PRIMARY KEY,
  date TEXT UNIQUE CHECK (date GLOB ${DATE_PATTERN}),
  body TEXT NOT NULL,
  updatedAt INTEGER NOT NULL`;

export const initialSchema: readonly string[] = [
  `CREATE TABLE plannerState (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    dayStartHour INTEGER NOT NULL DEFAULT 0 CHECK (dayStartHour BETWEEN 0 AND 23),
    changeCount INTEGER NOT NULL DEFAULT 0,
    lastBlockSavedAt INTEGER,
    stagedSettings TEXT
  )`,
  'INSERT INTO plannerState (id) VALUES (1)',

  `CREATE TABLE categories (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    colorIndex INTEGER NOT NULL CHECK (colorIndex >= 0),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    sortOrder INTEGER NOT NULL
  )`,

  // The primary key clusters the rows by date, so a date range is one contiguous read.
  `CREATE TABLE blocks (
    id TEXT NOT NULL UNIQUE,
    date TEXT NOT NULL CHECK (date GLOB ${DATE_PATTERN}),
    ${BLOCK_CONTENT_COLUMNS},
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (date, startMin)
  ) WITHOUT ROWID`,
  'CREATE INDEX blocksByCategory ON blocks (categoryId)',

  // Lets the streak read one row a date. A block changes its date by a delete and an insert, never by an update.
  'CREATE TABLE blockDates (date TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID',
  `CREATE TRIGGER addBlockDate AFTER INSERT ON blocks BEGIN
    INSERT OR IGNORE INTO blockDates VALUES (NEW.date);
  END`,
  `CREATE TRIGGER removeBlockDate AFTER DELETE ON blocks
  WHEN NOT EXISTS (SELECT 1 FROM blocks WHERE date = OLD.date) BEGIN
    DELETE FROM blockDates WHERE date = OLD.date;
  END`,

  `CREATE TABLE moods (
    date TEXT NOT NULL PRIMARY KEY CHECK (date GLOB ${DATE_PATTERN}),
    level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 3)
  ) WITHOUT ROWID`,

  `CREATE TABLE presets (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL,
    categoryId TEXT NOT NULL REFERENCES categories (id),
    durationMin INTEGER NOT NULL CHECK (durationMin >= 5),
    notifyOffset INTEGER CHECK (notifyOffset IN (0, 5, 10, 15, 30))
  )`,

  `CREATE TABLE templates (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    defaultTodos TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE TABLE templateBlocks (
    templateId TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
    ${BLOCK_CONTENT_COLUMNS},
    PRIMARY KEY (templateId, startMin)
  )`,
  `CREATE TABLE templateUses (
    id TEXT NOT NULL PRIMARY KEY,
    templateId TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date GLOB ${DATE_PATTERN}),
    UNIQUE (templateId, date)
  )`,

  `CREATE TABLE goalRevisions (
    id TEXT NOT NULL,
    effectiveFrom TEXT NOT NULL CHECK (effectiveFrom GLOB ${DATE_PATTERN}),
    categoryId TEXT NOT NULL REFERENCES categories (id),
    type TEXT NOT NULL CHECK (type IN ('min', 'max', 'startBy', 'endBy', 'weeklyTotal')),
    valueMin INTEGER NOT NULL CHECK (valueMin >= 0),
    days INTEGER NOT NULL CHECK (days BETWEEN 1 AND 127),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    deleted INTEGER NOT NULL CHECK (deleted IN (0, 1)),
    PRIMARY KEY (id, effectiveFrom)
  )`,

  `CREATE TABLE todoGroups (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL
  )`,
  `CREATE TABLE todos (
    id TEXT NOT NULL PRIMARY KEY,
    groupId TEXT NOT NULL REFERENCES todoGroups (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    date TEXT CHECK (date GLOB ${DATE_PATTERN}),
    sortOrder INTEGER NOT NULL
  )`,
  'CREATE INDEX todosByGroup ON todos (groupId, sortOrder)',
  'CREATE INDEX todosByDate ON todos (date)',

  `CREATE TABLE memos (${MEMO_COLUMNS})`,
  'CREATE INDEX memosByUpdateTime ON memos (updatedAt)',
  `CREATE TABLE memoDrafts (${MEMO_COLUMNS})`,

  `CREATE TABLE aiComments (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('daily', 'weekly', 'monthly', 'yearly', 'bottleneck')),
    periodKey TEXT NOT NULL,
    goalId TEXT NOT NULL,
    text TEXT NOT NULL,
    requestJson TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (kind, periodKey, goalId)
  )`,
];
