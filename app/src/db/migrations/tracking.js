export const CREATE_TRACKING = `
  CREATE TABLE trackingSessions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    ownerId TEXT NOT NULL,
    stoppedAt TEXT,
    json TEXT NOT NULL
  );
  CREATE UNIQUE INDEX oneActiveTrackingSession
    ON trackingSessions (ownerId) WHERE stoppedAt IS NULL;

  CREATE TABLE trackingFixes (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES trackingSessions (id) ON DELETE CASCADE,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracyM REAL,
    recordedAt TEXT NOT NULL
  );
  CREATE INDEX trackingFixesBySession ON trackingFixes (sessionId);
`;
