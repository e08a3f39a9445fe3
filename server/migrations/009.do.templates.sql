CREATE TABLE IF NOT EXISTS templates (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  title VARCHAR(200) NOT NULL,
  kind VARCHAR(32) COLLATE ascii_bin NOT NULL,
  body MEDIUMTEXT NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin,
  containsFees BOOLEAN NOT NULL,
  containsNotes BOOLEAN NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY templatesByVersion (officeId, version),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE,
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS letterheads (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  address VARCHAR(500) NOT NULL,
  phone VARCHAR(16) COLLATE ascii_bin NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY letterheadsByVersion (officeId, version),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
