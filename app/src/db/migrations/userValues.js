export const CREATE_USER_VALUES = `
  CREATE TABLE userValues (
    ownerId TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (ownerId, key)
  );
`;
