export const CREATE_OUTBOX = `
  CREATE TABLE outboxItems (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    ownerId TEXT NOT NULL,
    kind TEXT NOT NULL,
    targetId TEXT NOT NULL,
    parentId TEXT,
    priority INTEGER NOT NULL,
    stream TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'rejected')),
    errorCode TEXT,
    attempts INTEGER NOT NULL DEFAULT 0,
    nextTryAt INTEGER,
    createdAt TEXT NOT NULL,
    payload TEXT NOT NULL,
    attachment BLOB
  );
  CREATE INDEX outboxItemsByStream ON outboxItems (ownerId, status, stream);
  CREATE INDEX outboxItemsByKind ON outboxItems (ownerId, kind, status);
  CREATE INDEX outboxItemsByPriority ON outboxItems (ownerId, priority, nextTryAt);
  CREATE INDEX outboxItemsByParent ON outboxItems (parentId);
`;
