CREATE TABLE IF NOT EXISTS assistantRuns (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  uid CHAR(36) COLLATE ascii_bin NOT NULL,
  task VARCHAR(32) COLLATE ascii_bin NOT NULL,
  inputChars INT NOT NULL,
  createdAt BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  FOREIGN KEY (officeId) REFERENCES offices (officeId) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
