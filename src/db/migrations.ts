/**
 * Migration n takes the database from version n - 1 to version n. Once released it never changes,
 * which is why these spell out their limits and do not import them.
 */
export const MIGRATIONS: readonly { version: number; sql: string }[] = [
  {
    version: 1,
    sql: `
      CREATE TABLE void_entries (
        id TEXT PRIMARY KEY,
        occurredAt INTEGER NOT NULL,
        tzOffsetMin INTEGER NOT NULL CHECK (tzOffsetMin BETWEEN -1080 AND 1080),
        volumeMl INTEGER CHECK (volumeMl BETWEEN 1 AND 2000),
        urgency INTEGER CHECK (urgency BETWEEN 0 AND 4),
        leak TEXT NOT NULL CHECK (leak IN ('none', 'drops', 'moderate', 'full')),
        padChanged INTEGER NOT NULL CHECK (padChanged IN (0, 1)),
        note TEXT CHECK (length(note) <= 200),
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL
      ) STRICT;
      CREATE INDEX void_entries_by_instant ON void_entries (occurredAt, createdAt, id);
      CREATE INDEX void_entries_by_local_time ON void_entries (occurredAt + tzOffsetMin * 60000);

      CREATE TABLE intake_entries (
        id TEXT PRIMARY KEY,
        occurredAt INTEGER NOT NULL,
        tzOffsetMin INTEGER NOT NULL CHECK (tzOffsetMin BETWEEN -1080 AND 1080),
        type TEXT NOT NULL CHECK (type IN ('water', 'coffee', 'tea', 'soda', 'alcohol', 'soup')),
        volumeMl INTEGER CHECK (volumeMl BETWEEN 1 AND 2000),
        note TEXT CHECK (length(note) <= 200),
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL
      ) STRICT;
      CREATE INDEX intake_entries_by_instant ON intake_entries (occurredAt, createdAt, id);
      CREATE INDEX intake_entries_by_local_time ON intake_entries (occurredAt + tzOffsetMin * 60000);

      CREATE TABLE presets (
        id TEXT PRIMARY KEY,
        kind TEXT NOT NULL CHECK (kind IN ('void', 'intake')),
        valueMl INTEGER NOT NULL CHECK (valueMl BETWEEN 5 AND 2000),
        sortOrder INTEGER NOT NULL CHECK (sortOrder >= 0)
      ) STRICT;
      INSERT INTO presets VALUES
        ('default-void-0', 'void', 50, 0),
        ('default-void-1', 'void', 100, 1),
        ('default-void-2', 'void', 200, 2),
        ('default-intake-0', 'intake', 100, 0),
        ('default-intake-1', 'intake', 250, 1),
        ('default-intake-2', 'intake', 500, 2);

      CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        nightStartMin INTEGER NOT NULL CHECK (nightStartMin BETWEEN 0 AND 1439),
        nightEndMin INTEGER NOT NULL CHECK (nightEndMin BETWEEN 0 AND 1439),
        disclaimerAccepted INTEGER NOT NULL CHECK (disclaimerAccepted IN (0, 1)),
        lastExportRangeDays INTEGER NOT NULL CHECK (lastExportRangeDays > 0),
        CHECK (nightStartMin <> nightEndMin)
      ) STRICT;
      INSERT INTO settings VALUES (1, 1320, 360, 0, 3);
    `,
  },
  {
    version: 2,
    sql: `
      CREATE TABLE leak_entries (
        id TEXT PRIMARY KEY,
        occurredAt INTEGER NOT NULL,
        tzOffsetMin INTEGER NOT NULL CHECK (tzOffsetMin BETWEEN -1080 AND 1080),
        leak TEXT NOT NULL CHECK (leak IN ('drops', 'moderate', 'full')),
        urgency INTEGER CHECK (urgency BETWEEN 0 AND 4),
        padChanged INTEGER NOT NULL CHECK (padChanged IN (0, 1)),
        note TEXT CHECK (length(note) <= 200),
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL
      ) STRICT;
      CREATE INDEX leak_entries_by_instant ON leak_entries (occurredAt, createdAt, id);
      CREATE INDEX leak_entries_by_local_time ON leak_entries (occurredAt + tzOffsetMin * 60000);
    `,
  },
  {
    version: 3,
    sql: `
      ALTER TABLE settings
        ADD COLUMN volumeUnit TEXT NOT NULL DEFAULT 'ml' CHECK (volumeUnit IN ('ml', 'floz'));
    `,
  },
  {
    version: 4,
    sql: `
      CREATE TABLE mark_entries (
        id TEXT PRIMARY KEY,
        occurredAt INTEGER NOT NULL,
        tzOffsetMin INTEGER NOT NULL CHECK (tzOffsetMin BETWEEN -1080 AND 1080),
        type TEXT NOT NULL CHECK (type IN ('bed', 'up')),
        note TEXT CHECK (length(note) <= 200),
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL
      ) STRICT;
      CREATE INDEX mark_entries_by_instant ON mark_entries (occurredAt, createdAt, id);
      CREATE INDEX mark_entries_by_local_time ON mark_entries (occurredAt + tzOffsetMin * 60000);

      ALTER TABLE void_entries ADD COLUMN activity TEXT
        CHECK (activity IN ('cough', 'exercise', 'on_the_way', 'asleep', 'other'));
      ALTER TABLE leak_entries ADD COLUMN activity TEXT
        CHECK (activity IN ('cough', 'exercise', 'on_the_way', 'asleep', 'other'));

      ALTER TABLE settings ADD COLUMN patientName TEXT CHECK (length(patientName) <= 60);
    `,
  },
  {
    version: 5,
    sql: `
      ALTER TABLE settings ADD COLUMN language TEXT;
      ALTER TABLE settings ADD COLUMN pageLanguage TEXT;
    `,
  },
];
