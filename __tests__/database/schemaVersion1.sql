-- A database as schema version 1 stores it, with the data of the format-1 backup fixture.
-- Every later release must open it whole, so this file never changes.

CREATE TABLE capsules (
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
) STRICT;
INSERT INTO capsules VALUES ('6f1c2a52-0c1e-4d0b-9a51-3f6f0a1d7e01', 'Café Crème', 'Nordrost', 'genuine', 'lungo', '#74508F', 'creme.jpg', 'active', 'rebuy', 18, 7, 1798963200000, 1796109300000, 0, 2, 2, 90, 20, 898);
INSERT INTO capsules VALUES ('6f1c2a52-0c1e-4d0b-9a51-3f6f0a1d7e02', '深煎り', NULL, 'compatible', 'iced', '#123ABC', 'dark.jpg', 'archived', 'skip', 0, 5, NULL, 1796195700000, 1, 1, 0, 0, 0, 0);

CREATE TABLE methods (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
INSERT INTO methods VALUES ('americano');
INSERT INTO methods VALUES ('espresso');
INSERT INTO methods VALUES ('iced');
INSERT INTO methods VALUES ('lungo');
INSERT INTO methods VALUES ('milk');
INSERT INTO methods VALUES ('ristretto');

CREATE TABLE cupLogs (
  id TEXT PRIMARY KEY,
  capsuleId TEXT NOT NULL REFERENCES capsules ON DELETE CASCADE,
  drankAt INTEGER NOT NULL,
  method TEXT NOT NULL REFERENCES methods,
  costMinor INTEGER CHECK (costMinor >= 0),
  createdAt INTEGER NOT NULL,
  stockDecremented INTEGER NOT NULL CHECK (stockDecremented BETWEEN 0 AND 1)
) STRICT;
INSERT INTO cupLogs VALUES ('0b7d9c14-5a3e-4f62-8c20-71e4b5a9d301', '6f1c2a52-0c1e-4d0b-9a51-3f6f0a1d7e01', 1799389812345, 'lungo', 45, 1799389812345, 1);
INSERT INTO cupLogs VALUES ('0b7d9c14-5a3e-4f62-8c20-71e4b5a9d302', '6f1c2a52-0c1e-4d0b-9a51-3f6f0a1d7e01', 1799492400000, 'milk', 45, 1799568000000, 1);
INSERT INTO cupLogs VALUES ('0b7d9c14-5a3e-4f62-8c20-71e4b5a9d303', '6f1c2a52-0c1e-4d0b-9a51-3f6f0a1d7e02', 1799589600000, 'iced', NULL, 1799589600000, 0);

CREATE TABLE restocks (
  id TEXT PRIMARY KEY,
  capsuleId TEXT NOT NULL REFERENCES capsules ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  packs INTEGER NOT NULL CHECK (packs BETWEEN 1 AND 99),
  podsPerPack INTEGER NOT NULL CHECK (podsPerPack BETWEEN 1 AND 200),
  pricePaidMinor INTEGER NOT NULL CHECK (pricePaidMinor >= 0),
  pods INTEGER NOT NULL CHECK (pods = packs * podsPerPack)
) STRICT;
INSERT INTO restocks VALUES ('c3a8e6f0-9d24-4b17-a5c9-2e0d8f47b601', '6f1c2a52-0c1e-4d0b-9a51-3f6f0a1d7e01', '2027-01-04', 2, 10, 898, 20);

CREATE TABLE ratings (
  id TEXT PRIMARY KEY,
  capsuleId TEXT NOT NULL REFERENCES capsules ON DELETE CASCADE,
  method TEXT NOT NULL REFERENCES methods,
  stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
  note TEXT NOT NULL CHECK (length(note) <= 200),
  updatedAt INTEGER NOT NULL,
  UNIQUE (capsuleId, method)
) STRICT;
INSERT INTO ratings VALUES ('e51f7b38-62c0-4a9d-b3e4-90a6c2d1f801', '6f1c2a52-0c1e-4d0b-9a51-3f6f0a1d7e01', 'lungo', 5, 'Round and "malty".', 1799390100000);

CREATE TABLE settings (
  singleton INTEGER PRIMARY KEY DEFAULT 1 CHECK (singleton = 1),
  soundOn INTEGER NOT NULL CHECK (soundOn IN (0, 1)),
  alertsOn INTEGER NOT NULL CHECK (alertsOn IN (0, 1)),
  currencySymbol TEXT NOT NULL CHECK (currencySymbol <> ''),
  defaultAlertDays INTEGER NOT NULL CHECK (defaultAlertDays BETWEEN 1 AND 30),
  unlocked INTEGER NOT NULL CHECK (unlocked IN (0, 1))
) STRICT;
INSERT INTO settings VALUES (1, 0, 1, 'CHF', 7, 0);

CREATE TABLE installation (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  photoDirectoryName TEXT NOT NULL,
  permissionRequested INTEGER NOT NULL CHECK (permissionRequested IN (0, 1)),
  lastExportAt INTEGER
) STRICT;
INSERT INTO installation VALUES (1, 'initial', 0, NULL);

CREATE TABLE restoreSnapshot (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  createdAt INTEGER NOT NULL,
  isRedo INTEGER NOT NULL CHECK (isRedo IN (0, 1)),
  photoDirectoryName TEXT NOT NULL,
  dataJson TEXT NOT NULL
) STRICT;

CREATE INDEX cupLogsByTime ON cupLogs (drankAt, capsuleId, costMinor);
CREATE INDEX cupLogsByCapsule ON cupLogs (capsuleId, drankAt);
CREATE INDEX restocksByCapsule ON restocks (capsuleId, date);
CREATE TRIGGER cupInserted AFTER INSERT ON cupLogs BEGIN
  UPDATE capsules SET
    cupCount = cupCount + 1,
    pricedCupCount = pricedCupCount + (new.costMinor NOT NULL),
    spendMinor = spendMinor + ifnull(new.costMinor, 0)
  WHERE id = new.capsuleId;
END;
CREATE TRIGGER cupRepriced AFTER UPDATE OF costMinor ON cupLogs BEGIN
  UPDATE capsules SET
    pricedCupCount = pricedCupCount + (new.costMinor NOT NULL) - (old.costMinor NOT NULL),
    spendMinor = spendMinor + ifnull(new.costMinor, 0) - ifnull(old.costMinor, 0)
  WHERE id = new.capsuleId;
END;
CREATE TRIGGER cupDeleted AFTER DELETE ON cupLogs BEGIN
  UPDATE capsules SET
    cupCount = cupCount - 1,
    pricedCupCount = pricedCupCount - (old.costMinor NOT NULL),
    spendMinor = spendMinor - ifnull(old.costMinor, 0)
  WHERE id = old.capsuleId;
END;
CREATE TRIGGER restockInserted AFTER INSERT ON restocks BEGIN
  UPDATE capsules SET
    pods = pods + new.pods,
    pricePaidMinor = pricePaidMinor + new.pricePaidMinor
  WHERE id = new.capsuleId;
END;
CREATE TRIGGER restockUpdated AFTER UPDATE ON restocks BEGIN
  UPDATE capsules SET
    pods = pods + new.pods - old.pods,
    pricePaidMinor = pricePaidMinor + new.pricePaidMinor - old.pricePaidMinor
  WHERE id = new.capsuleId;
END;
CREATE TRIGGER restockDeleted AFTER DELETE ON restocks BEGIN
  UPDATE capsules SET
    pods = pods - old.pods,
    pricePaidMinor = pricePaidMinor - old.pricePaidMinor
  WHERE id = old.capsuleId;
END;

PRAGMA user_version = 1;
