ALTER TABLE clients
  ADD KEY clientsByMobile (officeId, mobile),
  ADD KEY clientsByNationalId (officeId, nationalId);
