/**
 * The statements that take the schema from `user_version` N to N + 1 are at index N. A released
 * migration never changes, so its limits are literals. Column names are the model's field names.
 */
export const MIGRATIONS: string[][] = [
  [
    // The columns from `cupCount` on are totals that the triggers below maintain.
    `CREATE TABLE capsules (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      maker TEXT,
      type TEXT NOT NULL CHECK (type IN ('genuine', 'compatible')),
      defaultMethod TEXT NOT NULL REFERENCES methods,
      color TEXT NOT NULL CHECK (color GLOB '#??????' AND color NOT GLOB '#*[^0-9A-F]*'),
      photoPath TEXT,
      status TEXT NOT NULL CHECK (status IN ('active', 'archived')),
      verdict TEXT NOT NULL CHECK (verdict IN ('rebuy', 'skip', 'none')),
      stock INTEGER NOT NULL CHECK (stock >= 0),
      alertDays INTEGER NOT NULL CHECK (alertDays BETWEEN 1 AND 30),
      lastAlertAt INTEGER,
      createdAt INTEGER NOT NULL,
      sortIndex INTEGER NOT NULL,
      cupCount INTEGER NOT NULL DEFAULT 0,
      pricedCupCount INTEGER NOT NULL DEFAULT 0,
      spendMinor INTEGER NOT NULL DEFAULT 0,
      pods INTEGER NOT NULL DEFAULT 0,
      pricePaidMinor INTEGER NOT NULL DEFAULT 0
    ) STRICT`,
    `CREATE TABLE methods (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,
    `INSERT INTO methods
      VALUES ('ristretto'), ('espresso'), ('lungo'), ('americano'), ('milk'), ('iced')`,
    `CREATE TABLE cupLogs (
      id TEXT PRIMARY KEY,
      capsuleId TEXT NOT NULL REFERENCES capsules ON DELETE CASCADE,
      drankAt INTEGER NOT NULL,
      method TEXT NOT NULL REFERENCES methods,
      costMinor INTEGER CHECK (costMinor >= 0),
      createdAt INTEGER NOT NULL,
      stockDecremented INTEGER NOT NULL CHECK (stockDecremented BETWEEN 0 AND 1)
    ) STRICT`,
    `CREATE INDEX cupLogsByTime ON cupLogs (drankAt, capsuleId, costMinor)`,
    `CREATE INDEX cupLogsByCapsule ON cupLogs (capsuleId, drankAt)`,
    `CREATE TABLE restocks (
      id TEXT PRIMARY KEY,
      capsuleId TEXT NOT NULL REFERENCES capsules ON DELETE CASCADE,
      date TEXT NOT NULL CHECK (date IS date(date)),
      packs INTEGER NOT NULL CHECK (packs BETWEEN 1 AND 99),
      podsPerPack INTEGER NOT NULL CHECK (podsPerPack BETWEEN 1 AND 200),
      pricePaidMinor INTEGER NOT NULL CHECK (pricePaidMinor >= 0),
      pods INTEGER NOT NULL CHECK (pods = packs * podsPerPack)
    ) STRICT`,
    `CREATE INDEX restocksByCapsule ON restocks (capsuleId, date)`,
    `CREATE TABLE ratings (
      id TEXT PRIMARY KEY,
      capsuleId TEXT NOT NULL REFERENCES capsules ON DELETE CASCADE,
      method TEXT NOT NULL REFERENCES methods,
      stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
      note TEXT NOT NULL CHECK (length(note) <= 200),
      updatedAt INTEGER NOT NULL,
      UNIQUE (capsuleId, method)
    ) STRICT`,
    `CREATE TABLE settings (
      singleton INTEGER PRIMARY KEY DEFAULT 1 CHECK (singleton = 1),
      soundOn INTEGER NOT NULL CHECK (soundOn IN (0, 1)),
      alertsOn INTEGER NOT NULL CHECK (alertsOn IN (0, 1)),
      currencySymbol TEXT NOT NULL CHECK (currencySymbol <> ''),
      defaultAlertDays INTEGER NOT NULL CHECK (defaultAlertDays BETWEEN 1 AND 30),
      unlocked INTEGER NOT NULL CHECK (unlocked IN (0, 1))
    ) STRICT`,

    // The two tables below describe this installation and are not part of a backup.
    `CREATE TABLE installation (
      singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
      photoDirectoryName TEXT NOT NULL,
      permissionRequested INTEGER NOT NULL CHECK (permissionRequested IN (0, 1)),
      lastExportAt INTEGER
    ) STRICT`,
    `INSERT INTO installation VALUES (1, 'initial', 0, NULL)`,
    `CREATE TABLE restoreSnapshot (
      singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
      createdAt INTEGER NOT NULL,
      isRedo INTEGER NOT NULL CHECK (isRedo IN (0, 1)),
      photoDirectoryName TEXT NOT NULL,
      dataJson TEXT NOT NULL
    ) STRICT`,

    // With these totals, no screen has to scan a capsule's whole history.
    `CREATE TRIGGER cupInserted AFTER INSERT ON cupLogs BEGIN
      UPDATE capsules SET
        cupCount = cupCount + 1,
        pricedCupCount = pricedCupCount + (new.costMinor NOT NULL),
        spendMinor = spendMinor + ifnull(new.costMinor, 0)
      WHERE id = new.capsuleId;
    END`,
    `CREATE TRIGGER cupRepriced AFTER UPDATE OF costMinor ON cupLogs BEGIN
      UPDATE capsules SET
        pricedCupCount = pricedCupCount + (new.costMinor NOT NULL) - (old.costMinor NOT NULL),
        spendMinor = spendMinor + ifnull(new.costMinor, 0) - ifnull(old.costMinor, 0)
      WHERE id = new.capsuleId;
    END`,
    `CREATE TRIGGER cupDeleted AFTER DELETE ON cupLogs BEGIN
      UPDATE capsules SET
        cupCount = cupCount - 1,
        pricedCupCount = pricedCupCount - (old.costMinor NOT NULL),
        spendMinor = spendMinor - ifnull(old.costMinor, 0)
      WHERE id = old.capsuleId;
    END`,
    `CREATE TRIGGER restockInserted AFTER INSERT ON restocks BEGIN
      UPDATE capsules SET
        pods = pods + new.pods,
        pricePaidMinor = pricePaidMinor + new.pricePaidMinor
      WHERE id = new.capsuleId;
    END`,
    `CREATE TRIGGER restockUpdated AFTER UPDATE ON restocks BEGIN
      UPDATE capsules SET
        pods = pods + new.pods - old.pods,
        pricePaidMinor = pricePaidMinor + new.pricePaidMinor - old.pricePaidMinor
      WHERE id = new.capsuleId;
    END`,
    `CREATE TRIGGER restockDeleted AFTER DELETE ON restocks BEGIN
      UPDATE capsules SET
        pods = pods - old.pods,
        pricePaidMinor = pricePaidMinor - old.pricePaidMinor
      WHERE id = old.capsuleId;
    END`,
  ],
];
