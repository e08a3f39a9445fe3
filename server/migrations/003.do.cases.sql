CREATE TABLE IF NOT EXISTS clients (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  mobile VARCHAR(13) COLLATE ascii_bin NOT NULL,
  nationalId VARCHAR(14) COLLATE ascii_bin NOT NULL,
  address VARCHAR(500) NOT NULL,
  portalEnabled BOOLEAN NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY clientsByVersion (officeId, version),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS cases (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  clientId CHAR(36) COLLATE ascii_bin NOT NULL,
  clientCapacity VARCHAR(32) COLLATE ascii_bin NOT NULL,
  court VARCHAR(200) NOT NULL,
  courtKind VARCHAR(32) COLLATE ascii_bin NOT NULL,
  level VARCHAR(32) COLLATE ascii_bin NOT NULL,
  circuit VARCHAR(200) NOT NULL,
  caseNumber VARCHAR(200) NOT NULL,
  caseYear SMALLINT,
  yearKind VARCHAR(32) COLLATE ascii_bin NOT NULL,
  classification VARCHAR(200) NOT NULL,
  status VARCHAR(32) COLLATE ascii_bin NOT NULL,
  assignedUids JSON NOT NULL,
  feesShared BOOLEAN NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY casesByVersion (officeId, version),
  FOREIGN KEY (officeId, clientId) REFERENCES clients (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS litigants (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  capacity VARCHAR(32) COLLATE ascii_bin NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY litigantsByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS notes (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  text MEDIUMTEXT NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY notesByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS hearings (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  dateTime BIGINT NOT NULL,
  requiredAction VARCHAR(500) NOT NULL,
  rollNumber SMALLINT,
  decision VARCHAR(32) COLLATE ascii_bin,
  result TEXT NOT NULL,
  nextDate BIGINT,
  reminderMinutes INT NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY hearingsByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
