CREATE TABLE IF NOT EXISTS changeLog (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  changeId CHAR(36) COLLATE ascii_bin NOT NULL,
  version BIGINT NOT NULL,
  resource VARCHAR(32) COLLATE ascii_bin NOT NULL,
  recordId CHAR(36) COLLATE ascii_bin NOT NULL,
  uid CHAR(36) COLLATE ascii_bin NOT NULL,
  receivedAt BIGINT NOT NULL,
  fields JSON NOT NULL,
  fieldTimestamps JSON NOT NULL,
  lostFields JSON NOT NULL,
  PRIMARY KEY (officeId, version),
  UNIQUE KEY changeLogByChange (officeId, changeId),
  KEY changeLogByRecord (officeId, recordId),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS removals (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  version BIGINT NOT NULL,
  resource VARCHAR(32) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  uid CHAR(36) COLLATE ascii_bin,
  PRIMARY KEY (officeId, version),
  KEY removalsByRecord (officeId, id),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
