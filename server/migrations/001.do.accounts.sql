CREATE TABLE IF NOT EXISTS offices (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  subscriptionUntil DATE NOT NULL,
  createdAt BIGINT NOT NULL,
  epoch CHAR(36) COLLATE ascii_bin NOT NULL,
  version BIGINT NOT NULL,
  detailsVersion BIGINT NOT NULL,
  PRIMARY KEY (officeId)
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS users (
  uid CHAR(36) COLLATE ascii_bin NOT NULL,
  mobile VARCHAR(13) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  passwordHash VARCHAR(255) COLLATE ascii_bin NOT NULL,
  privacyConsentAt BIGINT NOT NULL,
  officeId CHAR(36) COLLATE ascii_bin,
  PRIMARY KEY (uid),
  UNIQUE KEY usersByMobile (mobile),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE SET NULL
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS members (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  uid CHAR(36) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  mobile VARCHAR(13) COLLATE ascii_bin NOT NULL,
  role VARCHAR(16) COLLATE ascii_bin NOT NULL,
  canSeeFees BOOLEAN NOT NULL,
  canSeeNotes BOOLEAN NOT NULL,
  status VARCHAR(16) COLLATE ascii_bin NOT NULL,
  createdAt BIGINT NOT NULL,
  accessVersion BIGINT NOT NULL DEFAULT 0,
  PRIMARY KEY (officeId, uid),
  KEY membersByMobile (mobile),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS sessions (
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  mobile VARCHAR(13) COLLATE ascii_bin NOT NULL,
  uid CHAR(36) COLLATE ascii_bin,
  signInMethod VARCHAR(16) COLLATE ascii_bin NOT NULL,
  deviceName VARCHAR(200) NOT NULL,
  createdAt BIGINT NOT NULL,
  lastUsedAt BIGINT NOT NULL,
  revocationCode VARCHAR(32) COLLATE ascii_bin,
  PRIMARY KEY (id),
  KEY sessionsByMobile (mobile),
  FOREIGN KEY (uid) REFERENCES users (uid) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS verificationCodes (
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  mobile VARCHAR(13) COLLATE ascii_bin NOT NULL,
  codeHash CHAR(64) COLLATE ascii_bin NOT NULL,
  messageId VARCHAR(255) COLLATE utf8mb4_bin NOT NULL,
  status VARCHAR(16) COLLATE ascii_bin NOT NULL,
  expiresAt BIGINT NOT NULL,
  PRIMARY KEY (mobile),
  KEY verificationCodesById (id),
  KEY verificationCodesByMessage (messageId)
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS attemptCounters (
  counterKey VARCHAR(200) COLLATE utf8mb4_bin NOT NULL,
  attemptCount INT NOT NULL,
  expiresAt BIGINT NOT NULL,
  PRIMARY KEY (counterKey)
) COLLATE utf8mb4_unicode_ci;
