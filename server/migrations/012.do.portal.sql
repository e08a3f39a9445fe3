CREATE TABLE IF NOT EXISTS portalCodes (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  clientId CHAR(36) COLLATE ascii_bin NOT NULL,
  codeHash CHAR(64) COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (officeId, clientId),
  UNIQUE KEY portalCodesByHash (codeHash),
  FOREIGN KEY (officeId, clientId) REFERENCES clients (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS portalSessions (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  clientId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  lastUsedAt BIGINT NOT NULL,
  PRIMARY KEY (officeId, clientId, id),
  UNIQUE KEY portalSessionsById (id),
  FOREIGN KEY (officeId, clientId) REFERENCES portalCodes (officeId, clientId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
