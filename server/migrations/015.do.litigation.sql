CREATE TABLE IF NOT EXISTS powers (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  clientId CHAR(36) COLLATE ascii_bin NOT NULL,
  powerNumber VARCHAR(40) NOT NULL,
  powerLetter VARCHAR(10) NOT NULL,
  powerYear SMALLINT NOT NULL,
  notaryOffice VARCHAR(200) NOT NULL,
  powerKind VARCHAR(32) COLLATE ascii_bin NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY powersByVersion (officeId, version),
  FOREIGN KEY (officeId, clientId) REFERENCES clients (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS powerLinks (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  powerId CHAR(36) COLLATE ascii_bin NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY powerLinksByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE,
  FOREIGN KEY (officeId, powerId) REFERENCES powers (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS stageLinks (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  previousCaseId CHAR(36) COLLATE ascii_bin NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY stageLinksByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE,
  FOREIGN KEY (officeId, previousCaseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS tasks (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin,
  taskKind VARCHAR(32) COLLATE ascii_bin NOT NULL,
  title VARCHAR(200) NOT NULL,
  assigneeUid CHAR(36) COLLATE ascii_bin,
  dueDate DATE NOT NULL,
  done BOOLEAN NOT NULL,
  venue VARCHAR(200) NOT NULL,
  referenceNumber VARCHAR(40) NOT NULL,
  handoverDate DATE,
  hearingDate DATE,
  returnDate DATE,
  serviceOutcome VARCHAR(32) COLLATE ascii_bin,
  expertName VARCHAR(200) NOT NULL,
  sessionTime CHAR(5) COLLATE ascii_bin,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY tasksByVersion (officeId, version),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE,
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
