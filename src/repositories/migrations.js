/**
 * MIGRATIONS[n] takes a database from `user_version` n to n + 1. A released entry never changes.
 *
 * Placements have no foreign keys, because sync can deliver one before its magnet or board.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE magnets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    place TEXT CHECK (length(place) <= 80),
    purchaseDate TEXT CHECK (purchaseDate IS date(purchaseDate)),
    price REAL CHECK (price >= 0),
    currency TEXT CHECK (price IS NULL OR currency IS NOT NULL),
    story TEXT NOT NULL CHECK (length(story) <= 5000),
    cutoutPath TEXT NOT NULL,
    originalPath TEXT NOT NULL,
    aspectRatio REAL NOT NULL CHECK (aspectRatio > 0),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deviceId TEXT NOT NULL,
    syncState TEXT NOT NULL CHECK (syncState IN ('pending', 'synced', 'error')),
    deleted INTEGER NOT NULL CHECK (deleted IN (0, 1)),
    cropQuad TEXT NOT NULL CHECK (json_array_length(cropQuad) = 4),
    cropOptions TEXT NOT NULL CHECK (json_valid(cropOptions))
  ) STRICT;
  CREATE INDEX magnetsByCutout ON magnets (cutoutPath) WHERE deleted = 0;
  CREATE INDEX magnetsByOriginal ON magnets (originalPath) WHERE deleted = 0;

  CREATE TABLE boards (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    backgroundType TEXT NOT NULL CHECK (backgroundType IN ('builtin', 'photo')),
    backgroundRef TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deviceId TEXT NOT NULL,
    syncState TEXT NOT NULL CHECK (syncState IN ('pending', 'synced', 'error')),
    deleted INTEGER NOT NULL CHECK (deleted IN (0, 1))
  ) STRICT;

  CREATE TABLE placements (
    id TEXT PRIMARY KEY,
    boardId TEXT NOT NULL,
    magnetId TEXT NOT NULL,
    x REAL NOT NULL CHECK (x BETWEEN 0 AND 1),
    y REAL NOT NULL CHECK (y BETWEEN 0 AND 1),
    scale REAL NOT NULL CHECK (scale BETWEEN 0.2 AND 4),
    rotation REAL NOT NULL CHECK (rotation BETWEEN -180 AND 180),
    z INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deviceId TEXT NOT NULL,
    syncState TEXT NOT NULL CHECK (syncState IN ('pending', 'synced', 'error')),
    deleted INTEGER NOT NULL CHECK (deleted IN (0, 1)),
    UNIQUE (boardId, magnetId)
  ) STRICT;
  CREATE INDEX placementsByMagnet ON placements (magnetId);

  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    entity TEXT NOT NULL CHECK (entity IN ('magnet', 'board', 'placement', 'asset')),
    entityId TEXT NOT NULL,
    op TEXT NOT NULL CHECK (op IN ('upsert', 'delete')),
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    lastAttemptMs INTEGER,
    UNIQUE (entity, entityId)
  ) STRICT;

  CREATE TABLE cloudTombstones (id TEXT PRIMARY KEY, updatedAt TEXT NOT NULL) STRICT;
  CREATE TABLE rejectedCloudFiles (key TEXT PRIMARY KEY) STRICT;
  CREATE TABLE unreferencedCloudImages (
    assetName TEXT PRIMARY KEY,
    sinceMs INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE hitMasks (cutoutPath TEXT PRIMARY KEY, hitMask TEXT NOT NULL) STRICT;

  CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  INSERT INTO metadata VALUES ('deviceId', lower(hex(randomblob(8))));
  `,
];
