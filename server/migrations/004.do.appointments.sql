CREATE TABLE IF NOT EXISTS appointments (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  title VARCHAR(200) NOT NULL,
  dateTime BIGINT NOT NULL,
  clientId CHAR(36) COLLATE ascii_bin,
  ownerUid CHAR(36) COLLATE ascii_bin,
  reminderMinutes INT NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY appointmentsByVersion (officeId, version),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE,
  FOREIGN KEY (officeId, clientId) REFERENCES clients (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
