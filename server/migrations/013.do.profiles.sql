-- A profile and its contact requests belong to the lawyer's account, not to an office.
CREATE TABLE IF NOT EXISTS profiles (
  uid CHAR(36) COLLATE ascii_bin NOT NULL,
  enabled BOOLEAN NOT NULL,
  displayName VARCHAR(200) NOT NULL,
  bio TEXT NOT NULL,
  specialties JSON NOT NULL,
  courts JSON NOT NULL,
  photoId CHAR(36) COLLATE ascii_bin,
  PRIMARY KEY (uid),
  FOREIGN KEY (uid) REFERENCES users (uid) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS contactRequests (
  uid CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  mobile VARCHAR(13) COLLATE ascii_bin NOT NULL,
  text TEXT NOT NULL,
  createdAt BIGINT NOT NULL,
  readAt BIGINT,
  PRIMARY KEY (uid, id),
  FOREIGN KEY (uid) REFERENCES profiles (uid) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
