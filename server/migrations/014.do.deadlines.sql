CREATE TABLE IF NOT EXISTS deadlines (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  ruleId VARCHAR(32) COLLATE ascii_bin NOT NULL,
  triggerDate DATE NOT NULL,
  distanceDays SMALLINT NOT NULL,
  stayEndDate DATE,
  overrideDate DATE,
  done BOOLEAN NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY deadlinesByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS holidays (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  date DATE NOT NULL,
  dayCount SMALLINT NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY holidaysByVersion (officeId, version),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
