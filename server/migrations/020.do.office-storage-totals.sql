UPDATE offices SET storedByteCount = (
  SELECT COALESCE(SUM(byteCount), 0) FROM documents WHERE documents.officeId = offices.officeId
);
