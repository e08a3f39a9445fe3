CREATE TABLE IF NOT EXISTS notifications (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  uid CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  payload JSON NOT NULL,
  createdAt BIGINT NOT NULL,
  readAt BIGINT,
  PRIMARY KEY (officeId, uid, id),
  KEY notificationsByTime (officeId, uid, createdAt),
  FOREIGN KEY (officeId, uid) REFERENCES members (officeId, uid) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS pushDevices (
  deviceId CHAR(36) COLLATE ascii_bin NOT NULL,
  registeredAt BIGINT NOT NULL,
  PRIMARY KEY (deviceId),
  FOREIGN KEY (deviceId) REFERENCES sessions (id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
