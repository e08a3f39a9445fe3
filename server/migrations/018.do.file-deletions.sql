-- The stored files that await deletion. It has no foreign key, because an entry outlives its office or user.
CREATE TABLE IF NOT EXISTS fileDeletions (
  storageKey VARCHAR(200) COLLATE ascii_bin NOT NULL,
  dueAt BIGINT NOT NULL,
  PRIMARY KEY (storageKey)
) COLLATE utf8mb4_unicode_ci;
