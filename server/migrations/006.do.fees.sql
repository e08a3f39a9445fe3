CREATE TABLE IF NOT EXISTS fees (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  agreed DECIMAL(11, 2) NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY feesByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS payments (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  amount DECIMAL(11, 2) NOT NULL,
  method VARCHAR(200) NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY paymentsByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS expenses (
  officeId CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  caseId CHAR(36) COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  amount DECIMAL(11, 2) NOT NULL,
  label VARCHAR(200) NOT NULL,
  createdAt BIGINT NOT NULL,
  createdBy CHAR(36) COLLATE ascii_bin NOT NULL,
  deletedAt BIGINT,
  fieldTimestamps JSON NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (officeId, id),
  KEY expensesByVersion (officeId, version),
  FOREIGN KEY (officeId, caseId) REFERENCES cases (officeId, id) ON DELETE CASCADE
) COLLATE utf8mb4_unicode_ci;
