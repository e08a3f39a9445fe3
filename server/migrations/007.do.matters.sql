CREATE TABLE IF NOT EXISTS matters (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  clientId CHAR(36) COLLATE ascii_bin NOT NULL,
  title VARCHAR(200) NOT NULL,
  stage VARCHAR(200) NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY mattersByVersion (officeId, version),
  FOREIGN KEY (officeId, clientId) REFERENCES clients (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS steps (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  matterId CHAR(36) COLLATE ascii_bin NOT NULL,
  title VARCHAR(200) NOT NULL,
  dueDate DATE,
  done BOOLEAN NOT NULL,
  doneDate DATE,
  `order` BIGINT NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY stepsByVersion (officeId, version),
  FOREIGN KEY (officeId, matterId) REFERENCES matters (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
