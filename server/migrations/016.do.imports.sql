CREATE TABLE IF NOT EXISTS imports (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  fileName VARCHAR(200) NOT NULL,
  status VARCHAR(32) COLLATE ascii_bin NOT NULL,
  counts JSON NOT NULL,
  progress DOUBLE NOT NULL,
  version BIGINT NOT NULL,
  createdAt BIGINT NOT NULL,
  updatedAt BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
