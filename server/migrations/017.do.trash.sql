-- The purge's work queue. It lets the purge find expired records without reading any record table.
CREATE TABLE IF NOT EXISTS deletions (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  resource VARCHAR(32) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT NOT NULL,
  PRIMARY KEY (officeId, resource, id),
  KEY deletionsByTime (deletedAt),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS tombstones (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  resource VARCHAR(32) COLLATE ascii_bin NOT NULL,
  deletionTimestamp BIGINT NOT NULL,
  changeIds JSON NOT NULL,
  PRIMARY KEY (officeId, id, resource),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
