-- documentId has no foreign key, because a message outlives the document that it links to.
CREATE TABLE IF NOT EXISTS messages (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  clientId CHAR(36) COLLATE ascii_bin NOT NULL,
  text TEXT NOT NULL,
  documentId CHAR(36) COLLATE ascii_bin,
  senderRole VARCHAR(16) COLLATE ascii_bin NOT NULL,
  sentAt BIGINT,
  readAt BIGINT,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY messagesByVersion (officeId, version),
  FOREIGN KEY (officeId, clientId) REFERENCES clients (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
