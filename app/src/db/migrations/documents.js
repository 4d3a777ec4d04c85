export const CREATE_DOCUMENTS = `
  CREATE TABLE documents (
    id TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    -- Base64 of the AES-GCM nonce, ciphertext and tag of the fields as JSON.
    encryptedFields TEXT NOT NULL,
    -- JSON array of relative file names.
    imageUris TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (ownerId, id)
  );
`;
