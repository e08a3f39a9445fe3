SET FOREIGN_KEY_CHECKS = 0;
CREATE TABLE `appointments` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `title` varchar(200) NOT NULL,
  `dateTime` bigint(20) NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `ownerUid` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `reminderMinutes` int(11) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `appointmentsByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`clientId`),
  CONSTRAINT `appointments_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE,
  CONSTRAINT `appointments_ibfk_2` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `appointments` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','2293d75b-d991-44fa-b14e-2c2ba07241e7','س',1799107200000,NULL,'a0d77e7f-2740-4493-9c97-a2b145b79da3',1440,1799128800296,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"title\":1799128800290,\"dateTime\":1799128800290,\"ownerUid\":1799128800296}',11);
CREATE TABLE `assistantRuns` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `task` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `inputChars` int(11) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  CONSTRAINT `assistantRuns_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `attemptCounters` (
  `counterKey` varchar(200) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `attemptCount` int(11) NOT NULL,
  `expiresAt` bigint(20) NOT NULL,
  PRIMARY KEY (`counterKey`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `attemptCounters` VALUES ('ipAddress:5d35e9983f5901748dde76b03f4222115ec48f79c3021ea5aa262cad08d118b2',1,1799132400169);
INSERT INTO `attemptCounters` VALUES ('portal:948d875043d2b5718c362bbfbac6c9a191900bff1c79de20be125b1976543af7',0,1799129700177);
INSERT INTO `attemptCounters` VALUES ('upload:7b0ee482579295e487faff43972efda12cf8bfadededa18fd5d8700125780e98',1,1799132400606);
CREATE TABLE `cases` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientCapacity` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `court` varchar(200) NOT NULL,
  `courtKind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `level` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `circuit` varchar(200) NOT NULL,
  `caseNumber` varchar(200) NOT NULL,
  `caseYear` smallint(6) DEFAULT NULL,
  `yearKind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `classification` varchar(200) NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `assignedUids` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`assignedUids`)),
  `feesShared` tinyint(1) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `casesByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`clientId`),
  CONSTRAINT `cases_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `cases` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','24c46e8c-d8d2-45e0-a397-7d5bccddf167','e99e4198-d143-4ec8-9aed-ecef1fcca383','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"]',0,1799128800525,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800519,\"assignedUids\":1799128800519,\"court\":1799128800519,\"level\":1799128800519}',23);
INSERT INTO `cases` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','3690592f-d7a8-4041-b929-297d9a57bbef','e99e4198-d143-4ec8-9aed-ecef1fcca383','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"]',0,1799128800679,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800675,\"assignedUids\":1799128800675,\"court\":1799128800675,\"level\":1799128800675}',33);
INSERT INTO `cases` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','690d97c1-b4a9-4d02-a5af-0a46e2e53ae6','e99e4198-d143-4ec8-9aed-ecef1fcca383','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"]',0,1799128800429,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800420,\"assignedUids\":1799128800420,\"court\":1799128800420,\"level\":1799128800420}',18);
INSERT INTO `cases` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','9bccc87a-c8a3-4fd1-9a74-63ed2d0faa62','e99e4198-d143-4ec8-9aed-ecef1fcca383','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"]',0,1799128800237,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800232,\"assignedUids\":1799128800232,\"court\":1799128800232,\"level\":1799128800232}',7);
INSERT INTO `cases` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','d5d36c35-0290-431b-8071-39939b60051b','e99e4198-d143-4ec8-9aed-ecef1fcca383','plaintiff','محكمة جنوب القاهرة الابتدائية','ordinary','primary','','1245',2026,'calendar','مدني كلي','open','[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"]',0,1799128800204,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800189,\"court\":1799128800189,\"level\":1799128800189,\"caseNumber\":1799128800189,\"caseYear\":1799128800189,\"classification\":1799128800189,\"assignedUids\":1799128800189}',5);
INSERT INTO `cases` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','f890f7b7-90c9-4862-8029-ad9692195b80','e99e4198-d143-4ec8-9aed-ecef1fcca383','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"]',0,1799128800667,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800663,\"assignedUids\":1799128800663,\"court\":1799128800663,\"level\":1799128800663}',32);
CREATE TABLE `changeLog` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `changeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` bigint(20) NOT NULL,
  `resource` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recordId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `receivedAt` bigint(20) NOT NULL,
  `fields` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fields`)),
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `lostFields` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`lostFields`)),
  PRIMARY KEY (`officeId`,`version`),
  UNIQUE KEY `changeLogByChange` (`officeId`,`changeId`),
  KEY `changeLogByRecord` (`officeId`,`recordId`),
  CONSTRAINT `changeLog_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','08d65ba1-cc10-4e59-b4cd-b579a673d83a',3,'clients','e99e4198-d143-4ec8-9aed-ecef1fcca383','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800101,'{\"name\":\"أحمد عبد الله منصور\",\"mobile\":\"+201236832401\"}','{\"name\":1799128800066,\"mobile\":1799128800066}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','285847bc-0d69-421c-84f8-8a5bb0996d63',4,'clients','e99e4198-d143-4ec8-9aed-ecef1fcca383','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800127,'{\"portalEnabled\":true}','{\"portalEnabled\":1799128800127}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','dbd9063c-32b6-4c2e-b98a-bea641af0129',5,'cases','d5d36c35-0290-431b-8071-39939b60051b','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800204,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"court\":\"محكمة جنوب القاهرة الابتدائية\",\"level\":\"primary\",\"caseNumber\":\"1245\",\"caseYear\":2026,\"classification\":\"مدني كلي\",\"assignedUids\":[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"]}','{\"clientId\":1799128800189,\"court\":1799128800189,\"level\":1799128800189,\"caseNumber\":1799128800189,\"caseYear\":1799128800189,\"classification\":1799128800189,\"assignedUids\":1799128800189}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','540f8908-9381-49b5-93b1-8e7da3952fe5',6,'clients','624eb772-8751-4672-bea2-0da22f48eeb8','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800225,'{\"name\":\"س\"}','{\"name\":1799128800216}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','737dc608-14d9-447f-b4c6-b447119c81a6',7,'cases','9bccc87a-c8a3-4fd1-9a74-63ed2d0faa62','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800237,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"assignedUids\":[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800232,\"assignedUids\":1799128800232,\"court\":1799128800232,\"level\":1799128800232}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','15979b92-e327-4ae8-a5b6-3e0d6f2aa110',8,'litigants','b9e8e328-beac-490d-b60c-088da0da4d56','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800251,'{\"caseId\":\"d5d36c35-0290-431b-8071-39939b60051b\",\"name\":\"س\",\"capacity\":\"other\"}','{\"caseId\":1799128800245,\"name\":1799128800245,\"capacity\":1799128800245}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','8f985c31-b1b3-456d-a7ef-e1697a49bf94',9,'notes','bbd7e89b-630a-411b-85d9-b05298b7e439','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800265,'{\"caseId\":\"d5d36c35-0290-431b-8071-39939b60051b\",\"text\":\"س\"}','{\"caseId\":1799128800259,\"text\":1799128800259}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','fd15c30e-b5bb-4702-8f67-21410088ca42',10,'hearings','2d563324-95aa-48be-b94a-0cda7ee2e396','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800279,'{\"caseId\":\"d5d36c35-0290-431b-8071-39939b60051b\",\"dateTime\":1799107200000}','{\"caseId\":1799128800273,\"dateTime\":1799128800273}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','2dbdf882-9580-4259-8867-a57eb610f019',11,'appointments','2293d75b-d991-44fa-b14e-2c2ba07241e7','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800296,'{\"title\":\"س\",\"dateTime\":1799107200000,\"ownerUid\":\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"}','{\"title\":1799128800290,\"dateTime\":1799128800290}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','52a26869-a337-4706-be0c-fdc6cfde8e46',12,'messages','9e01a902-b601-4b72-8e74-53a9cb3f0855','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800311,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"text\":\"س\",\"senderRole\":\"office\",\"sentAt\":1799128800311,\"readAt\":null}','{\"clientId\":1799128800306,\"text\":1799128800306}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','ac6c1145-ea10-41dd-9c14-b9b7fa2dbcfa',13,'deadlines','fe5163bb-51e4-4abc-ac52-92652e4630f1','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800329,'{\"caseId\":\"d5d36c35-0290-431b-8071-39939b60051b\",\"ruleId\":\"civil_appeal\",\"triggerDate\":\"2027-01-05\"}','{\"caseId\":1799128800321,\"ruleId\":1799128800321,\"triggerDate\":1799128800321}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','941ecbd0-f52c-4767-93c4-4b37d4250d4d',14,'holidays','5965584a-2bc3-44f6-a0bf-b7a8f58533dd','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800352,'{\"name\":\"س\",\"date\":\"2027-01-05\"}','{\"name\":1799128800344,\"date\":1799128800344}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','b72f36f6-0cea-4471-8fd3-a9b96b23a0c3',15,'powers','b509095e-f42f-46ff-ac0c-4acc86ff4d83','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800373,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128800361,\"powerNumber\":1799128800361,\"powerYear\":1799128800361}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','57634d46-d746-4d55-91cb-5d5b6d88f31a',16,'powers','717e5093-b3fa-43ec-8ce6-0375a7885626','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800392,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128800387,\"powerNumber\":1799128800387,\"powerYear\":1799128800387}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','4861d759-9299-4a00-aa29-d65ff66086fe',17,'powerLinks','706d04cb-2d7a-4cc3-89d7-5a704e24e958','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800406,'{\"caseId\":\"d5d36c35-0290-431b-8071-39939b60051b\",\"powerId\":\"717e5093-b3fa-43ec-8ce6-0375a7885626\"}','{\"caseId\":1799128800400,\"powerId\":1799128800400}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','a1f9c36e-185a-48a0-b9de-ce386c209d28',18,'cases','690d97c1-b4a9-4d02-a5af-0a46e2e53ae6','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800429,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"assignedUids\":[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800420,\"assignedUids\":1799128800420,\"court\":1799128800420,\"level\":1799128800420}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','b982918d-0376-4a64-b3e6-5ab5eb9bbc2f',19,'stageLinks','c495378d-f61e-4d48-9754-8f6f4d713878','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800448,'{\"caseId\":\"690d97c1-b4a9-4d02-a5af-0a46e2e53ae6\",\"previousCaseId\":\"d5d36c35-0290-431b-8071-39939b60051b\"}','{\"caseId\":1799128800438,\"previousCaseId\":1799128800438}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','9fc31898-3735-4cff-9c51-f92db56dda31',20,'tasks','a4ba1919-4cfe-40fa-8364-6addbca80e1f','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800482,'{\"caseId\":\"d5d36c35-0290-431b-8071-39939b60051b\",\"title\":\"س\",\"dueDate\":\"2027-01-05\"}','{\"caseId\":1799128800474,\"title\":1799128800474,\"dueDate\":1799128800474}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','ab6aa1ae-ea8e-4e61-a204-5b21c3d3dba7',21,'letterheads','b5dd0922-d627-4b44-a577-db76aef8dd75','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800500,'{\"address\":\"س\"}','{\"address\":1799128800494}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','04e40a82-a352-4510-992b-670c8b0a71a5',22,'templates','165014bb-91d0-41c5-a46e-a3596883d876','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800510,'{\"title\":\"س\",\"kind\":\"other\",\"body\":\"س\"}','{\"title\":1799128800505,\"kind\":1799128800505,\"body\":1799128800505}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','93af1bad-a114-423a-941e-97502a9d5435',23,'cases','24c46e8c-d8d2-45e0-a397-7d5bccddf167','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800525,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"assignedUids\":[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800519,\"assignedUids\":1799128800519,\"court\":1799128800519,\"level\":1799128800519}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','f6b91d2a-f43c-487f-a30c-1bf5f450d7e5',24,'fees','24c46e8c-d8d2-45e0-a397-7d5bccddf167','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800539,'{\"caseId\":\"24c46e8c-d8d2-45e0-a397-7d5bccddf167\",\"agreed\":1}','{\"caseId\":1799128800536,\"agreed\":1799128800536}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','468f84ac-b0eb-4e70-ae6b-61f3d1b994ca',25,'payments','8638c350-3a20-4a8c-849a-c9c839db5442','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800548,'{\"caseId\":\"d5d36c35-0290-431b-8071-39939b60051b\",\"date\":\"2027-01-05\",\"amount\":1}','{\"caseId\":1799128800545,\"date\":1799128800545,\"amount\":1799128800545}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','76c40604-d35b-489a-9329-f2998f7b9c36',26,'expenses','77d939bd-a0b2-4a98-b467-17510c0ad151','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800560,'{\"caseId\":\"d5d36c35-0290-431b-8071-39939b60051b\",\"date\":\"2027-01-05\",\"amount\":1}','{\"caseId\":1799128800557,\"date\":1799128800557,\"amount\":1799128800557}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','dd5c8ec2-8dc2-4a1b-86a1-52fcecb75eba',27,'matters','6c3a3f41-cfc9-46f9-8e34-9a10f2303767','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800570,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"title\":\"س\"}','{\"clientId\":1799128800566,\"title\":1799128800566}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','4cd1ccad-8252-4ab6-ae30-adb76461de3f',28,'matters','55637acd-9dbe-47be-a438-88a435ce7546','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800581,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"title\":\"س\"}','{\"clientId\":1799128800576,\"title\":1799128800576}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','e0ee7a2a-5527-4374-8118-cfa8fc498947',29,'steps','d6f06305-46c6-4a61-a0f8-6f0cfd136785','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800591,'{\"matterId\":\"55637acd-9dbe-47be-a438-88a435ce7546\",\"title\":\"س\"}','{\"matterId\":1799128800587,\"title\":1799128800587}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','e9e5b803-2fe5-41b4-a6cc-bdb8dddcf5ac',30,'documents','e89d71f2-cb65-4468-9f86-b9ff5836340a','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800637,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"caseId\":null,\"title\":\"صحيفة الدعوى\",\"pages\":null,\"sharedWithClient\":false,\"containsFees\":false,\"containsNotes\":false,\"mime\":\"application/pdf\",\"byteCount\":66000,\"storagePath\":\"offices/c64b87a1-a98e-4f84-8bae-404430f672a3/documents/01fd23f7-3d41-47b6-abe5-c9a33635d0f9\"}','{\"clientId\":1799128800637,\"caseId\":1799128800637,\"title\":1799128800637,\"pages\":1799128800637,\"sharedWithClient\":1799128800637,\"containsFees\":1799128800637,\"containsNotes\":1799128800637,\"mime\":1799128800637,\"byteCount\":1799128800637,\"storagePath\":1799128800637}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','3010f86a-e94d-452a-977e-efd4bf8a4f04',31,'powers','f899d5ec-e476-4668-be78-b00a0f1fc6e6','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800656,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128800651,\"powerNumber\":1799128800651,\"powerYear\":1799128800651}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','08316310-b847-413b-8c05-c3c38f8b0fe5',32,'cases','f890f7b7-90c9-4862-8029-ad9692195b80','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800667,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"assignedUids\":[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800663,\"assignedUids\":1799128800663,\"court\":1799128800663,\"level\":1799128800663}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','32cc8e24-bf46-4f44-b189-25d512a7424f',33,'cases','3690592f-d7a8-4041-b929-297d9a57bbef','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800679,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"assignedUids\":[\"a0d77e7f-2740-4493-9c97-a2b145b79da3\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800675,\"assignedUids\":1799128800675,\"court\":1799128800675,\"level\":1799128800675}','[]');
INSERT INTO `changeLog` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','5c1e2a79-dfce-49d0-b770-dd73e4295f80',34,'matters','94e800cb-9e2c-41ad-8809-0ccecd4f9166','a0d77e7f-2740-4493-9c97-a2b145b79da3',1799128800693,'{\"clientId\":\"e99e4198-d143-4ec8-9aed-ecef1fcca383\",\"title\":\"س\"}','{\"clientId\":1799128800688,\"title\":1799128800688}','[]');
CREATE TABLE `clients` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(200) NOT NULL,
  `mobile` varchar(13) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `nationalId` varchar(14) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `address` varchar(500) NOT NULL,
  `portalEnabled` tinyint(1) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `clientsByVersion` (`officeId`,`version`),
  CONSTRAINT `clients_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `clients` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','624eb772-8751-4672-bea2-0da22f48eeb8','س','','','',0,1799128800225,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"name\":1799128800216}',6);
INSERT INTO `clients` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','e99e4198-d143-4ec8-9aed-ecef1fcca383','أحمد عبد الله منصور','+201236832401','','',1,1799128800101,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"name\":1799128800066,\"mobile\":1799128800066,\"portalEnabled\":1799128800127}',4);
CREATE TABLE `contactRequests` (
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(200) NOT NULL,
  `mobile` varchar(13) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `text` text NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `readAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`uid`,`id`),
  CONSTRAINT `contactRequests_ibfk_1` FOREIGN KEY (`uid`) REFERENCES `profiles` (`uid`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `deadlines` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `ruleId` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `triggerDate` date NOT NULL,
  `distanceDays` smallint(6) NOT NULL,
  `stayEndDate` date DEFAULT NULL,
  `overrideDate` date DEFAULT NULL,
  `done` tinyint(1) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `deadlinesByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `deadlines_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `deadlines` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','fe5163bb-51e4-4abc-ac52-92652e4630f1','d5d36c35-0290-431b-8071-39939b60051b','civil_appeal','2027-01-05',0,NULL,NULL,0,1799128800329,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800321,\"ruleId\":1799128800321,\"triggerDate\":1799128800321}',13);
CREATE TABLE `deletions` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `resource` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`resource`,`id`),
  KEY `deletionsByTime` (`deletedAt`),
  CONSTRAINT `deletions_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `documents` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `title` varchar(200) NOT NULL,
  `pages` smallint(6) DEFAULT NULL,
  `sharedWithClient` tinyint(1) NOT NULL,
  `containsFees` tinyint(1) NOT NULL,
  `containsNotes` tinyint(1) NOT NULL,
  `mime` varchar(100) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `byteCount` int(11) NOT NULL,
  `storagePath` varchar(200) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `documentsByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`clientId`),
  KEY `officeId_2` (`officeId`,`caseId`),
  CONSTRAINT `documents_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE,
  CONSTRAINT `documents_ibfk_2` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `documents` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','e89d71f2-cb65-4468-9f86-b9ff5836340a','e99e4198-d143-4ec8-9aed-ecef1fcca383',NULL,'صحيفة الدعوى',NULL,0,0,0,'application/pdf',66000,'offices/c64b87a1-a98e-4f84-8bae-404430f672a3/documents/01fd23f7-3d41-47b6-abe5-c9a33635d0f9',1799128800637,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800637,\"caseId\":1799128800637,\"title\":1799128800637,\"pages\":1799128800637,\"sharedWithClient\":1799128800637,\"containsFees\":1799128800637,\"containsNotes\":1799128800637,\"mime\":1799128800637,\"byteCount\":1799128800637,\"storagePath\":1799128800637}',30);
CREATE TABLE `expenses` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `date` date NOT NULL,
  `amount` decimal(11,2) NOT NULL,
  `label` varchar(200) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `expensesByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `expenses_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `expenses` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','77d939bd-a0b2-4a98-b467-17510c0ad151','d5d36c35-0290-431b-8071-39939b60051b','2027-01-05',1.00,'',1799128800560,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800557,\"date\":1799128800557,\"amount\":1799128800557}',26);
CREATE TABLE `fees` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `agreed` decimal(11,2) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `feesByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `fees_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `fees` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','24c46e8c-d8d2-45e0-a397-7d5bccddf167','24c46e8c-d8d2-45e0-a397-7d5bccddf167',1.00,1799128800539,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800536,\"agreed\":1799128800536}',24);
CREATE TABLE `fileDeletions` (
  `storageKey` varchar(200) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `dueAt` bigint(20) NOT NULL,
  PRIMARY KEY (`storageKey`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `hearings` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `dateTime` bigint(20) NOT NULL,
  `requiredAction` varchar(500) NOT NULL,
  `rollNumber` smallint(6) DEFAULT NULL,
  `decision` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `result` text NOT NULL,
  `nextDate` bigint(20) DEFAULT NULL,
  `reminderMinutes` int(11) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `hearingsByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `hearings_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `hearings` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','2d563324-95aa-48be-b94a-0cda7ee2e396','d5d36c35-0290-431b-8071-39939b60051b',1799107200000,'',NULL,NULL,'',NULL,1440,1799128800279,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800273,\"dateTime\":1799128800273}',10);
CREATE TABLE `holidays` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(200) NOT NULL,
  `date` date NOT NULL,
  `dayCount` smallint(6) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `holidaysByVersion` (`officeId`,`version`),
  CONSTRAINT `holidays_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `holidays` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','5965584a-2bc3-44f6-a0bf-b7a8f58533dd','س','2027-01-05',1,1799128800352,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"name\":1799128800344,\"date\":1799128800344}',14);
CREATE TABLE `imports` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `fileName` varchar(200) NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `counts` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`counts`)),
  `progress` double NOT NULL,
  `version` bigint(20) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `updatedAt` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  CONSTRAINT `imports_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `letterheads` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `address` varchar(500) NOT NULL,
  `phone` varchar(16) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `letterheadsByVersion` (`officeId`,`version`),
  CONSTRAINT `letterheads_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `letterheads` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','b5dd0922-d627-4b44-a577-db76aef8dd75','س','',1799128800500,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"address\":1799128800494}',21);
CREATE TABLE `litigants` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(200) NOT NULL,
  `capacity` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `litigantsByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `litigants_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `litigants` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','b9e8e328-beac-490d-b60c-088da0da4d56','d5d36c35-0290-431b-8071-39939b60051b','س','other',1799128800251,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800245,\"name\":1799128800245,\"capacity\":1799128800245}',8);
CREATE TABLE `matters` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `title` varchar(200) NOT NULL,
  `stage` varchar(200) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `mattersByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`clientId`),
  CONSTRAINT `matters_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `matters` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','55637acd-9dbe-47be-a438-88a435ce7546','e99e4198-d143-4ec8-9aed-ecef1fcca383','س','',1799128800581,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800576,\"title\":1799128800576}',28);
INSERT INTO `matters` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','6c3a3f41-cfc9-46f9-8e34-9a10f2303767','e99e4198-d143-4ec8-9aed-ecef1fcca383','س','',1799128800570,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800566,\"title\":1799128800566}',27);
INSERT INTO `matters` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','94e800cb-9e2c-41ad-8809-0ccecd4f9166','e99e4198-d143-4ec8-9aed-ecef1fcca383','س','',1799128800693,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800688,\"title\":1799128800688}',34);
CREATE TABLE `members` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(200) NOT NULL,
  `mobile` varchar(13) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `role` varchar(16) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `canSeeFees` tinyint(1) NOT NULL,
  `canSeeNotes` tinyint(1) NOT NULL,
  `status` varchar(16) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `accessVersion` bigint(20) NOT NULL DEFAULT 0,
  PRIMARY KEY (`officeId`,`uid`),
  KEY `membersByMobile` (`mobile`),
  CONSTRAINT `members_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `members` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','a0d77e7f-2740-4493-9c97-a2b145b79da3','منى الشريف','+201142815140','owner',1,1,'active',1799128800045,0);
CREATE TABLE `messages` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `text` text NOT NULL,
  `documentId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `senderRole` varchar(16) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sentAt` bigint(20) DEFAULT NULL,
  `readAt` bigint(20) DEFAULT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `messagesByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`clientId`),
  CONSTRAINT `messages_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `messages` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','9e01a902-b601-4b72-8e74-53a9cb3f0855','e99e4198-d143-4ec8-9aed-ecef1fcca383','س',NULL,'office',1799128800311,NULL,1799128800311,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800306,\"text\":1799128800306,\"senderRole\":1799128800311,\"sentAt\":1799128800311,\"readAt\":1799128800311}',12);
CREATE TABLE `notes` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `text` mediumtext NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `notesByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `notes_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `notes` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','bbd7e89b-630a-411b-85d9-b05298b7e439','d5d36c35-0290-431b-8071-39939b60051b','س',1799128800265,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800259,\"text\":1799128800259}',9);
CREATE TABLE `notifications` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `payload` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`payload`)),
  `createdAt` bigint(20) NOT NULL,
  `readAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`officeId`,`uid`,`id`),
  KEY `notificationsByTime` (`officeId`,`uid`,`createdAt`),
  CONSTRAINT `notifications_ibfk_1` FOREIGN KEY (`officeId`, `uid`) REFERENCES `members` (`officeId`, `uid`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `offices` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(200) NOT NULL,
  `subscriptionUntil` date NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `epoch` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` bigint(20) NOT NULL,
  `detailsVersion` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `offices` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','مكتب الميزان للمحاماة','2028-01-05',1799128800001,'2b3a89c8-4197-47ed-924d-7f006cebe96c',34,2);
CREATE TABLE `payments` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `date` date NOT NULL,
  `amount` decimal(11,2) NOT NULL,
  `method` varchar(200) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `paymentsByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `payments_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `payments` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','8638c350-3a20-4a8c-849a-c9c839db5442','d5d36c35-0290-431b-8071-39939b60051b','2027-01-05',1.00,'',1799128800548,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800545,\"date\":1799128800545,\"amount\":1799128800545}',25);
CREATE TABLE `portalCodes` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`officeId`,`clientId`),
  UNIQUE KEY `portalCodesByHash` (`codeHash`),
  CONSTRAINT `portalCodes_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `portalCodes` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','e99e4198-d143-4ec8-9aed-ecef1fcca383','5bb23dfe20dab4c3fe1c64e5b77cf5505886baa35ddadb6d57c4915e66f990a8');
CREATE TABLE `portalSessions` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lastUsedAt` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`clientId`,`id`),
  UNIQUE KEY `portalSessionsById` (`id`),
  CONSTRAINT `portalSessions_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `portalCodes` (`officeId`, `clientId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `portalSessions` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','e99e4198-d143-4ec8-9aed-ecef1fcca383','a8be8c05-5233-401e-b12a-9c9c3d5651c8',1799128800179);
CREATE TABLE `powerLinks` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `powerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `powerLinksByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  KEY `officeId_2` (`officeId`,`powerId`),
  CONSTRAINT `powerLinks_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE,
  CONSTRAINT `powerLinks_ibfk_2` FOREIGN KEY (`officeId`, `powerId`) REFERENCES `powers` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `powerLinks` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','706d04cb-2d7a-4cc3-89d7-5a704e24e958','d5d36c35-0290-431b-8071-39939b60051b','717e5093-b3fa-43ec-8ce6-0375a7885626',1799128800406,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800400,\"powerId\":1799128800400}',17);
CREATE TABLE `powers` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `powerNumber` varchar(40) NOT NULL,
  `powerLetter` varchar(10) NOT NULL,
  `powerYear` smallint(6) NOT NULL,
  `notaryOffice` varchar(200) NOT NULL,
  `powerKind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `powersByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`clientId`),
  CONSTRAINT `powers_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `powers` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','717e5093-b3fa-43ec-8ce6-0375a7885626','e99e4198-d143-4ec8-9aed-ecef1fcca383','1','',2026,'','litigation',1799128800392,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800387,\"powerNumber\":1799128800387,\"powerYear\":1799128800387}',16);
INSERT INTO `powers` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','b509095e-f42f-46ff-ac0c-4acc86ff4d83','e99e4198-d143-4ec8-9aed-ecef1fcca383','1','',2026,'','litigation',1799128800373,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800361,\"powerNumber\":1799128800361,\"powerYear\":1799128800361}',15);
INSERT INTO `powers` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','f899d5ec-e476-4668-be78-b00a0f1fc6e6','e99e4198-d143-4ec8-9aed-ecef1fcca383','1','',2026,'','litigation',1799128800656,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"clientId\":1799128800651,\"powerNumber\":1799128800651,\"powerYear\":1799128800651}',31);
CREATE TABLE `profiles` (
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `enabled` tinyint(1) NOT NULL,
  `displayName` varchar(200) NOT NULL,
  `bio` text NOT NULL,
  `specialties` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`specialties`)),
  `courts` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`courts`)),
  `photoId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`uid`),
  CONSTRAINT `profiles_ibfk_1` FOREIGN KEY (`uid`) REFERENCES `users` (`uid`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `pushDevices` (
  `deviceId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `registeredAt` bigint(20) NOT NULL,
  PRIMARY KEY (`deviceId`),
  CONSTRAINT `pushDevices_ibfk_1` FOREIGN KEY (`deviceId`) REFERENCES `sessions` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `pushDevices` VALUES ('0021a04e-df9a-4580-9cdc-88928375c98d',1799128800823);
CREATE TABLE `removals` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` bigint(20) NOT NULL,
  `resource` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`officeId`,`version`),
  KEY `removalsByRecord` (`officeId`,`id`),
  CONSTRAINT `removals_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `schemaversion` (
  `version` bigint(20) NOT NULL,
  `name` text DEFAULT NULL,
  `md5` text DEFAULT NULL,
  `run_at` timestamp NULL DEFAULT NULL,
  PRIMARY KEY (`version`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `schemaversion` VALUES (0,NULL,NULL,NULL);
INSERT INTO `schemaversion` VALUES (1,'accounts','9cd5e9ab8a353d604a56c2c291bd0788','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (2,'sync','55745fafbd4496420e0570f42075516d','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (3,'cases','12dfb1cb7e189d6b14304fa6724fdb3b','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (4,'appointments','06eadf02449bbfcc55df0f739204ce43','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (5,'notifications','8da570313e8e561813495e2a7fa1aea7','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (6,'fees','6638741be17500a56eee53eef3d457c5','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (7,'matters','1e66ece2f17207e58218c8efd144a28b','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (8,'documents','e34dcfc785f28e472aa7202ab684ac83','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (9,'templates','96fc31b2216e5fb5cc792943e075afa7','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (10,'assistant-runs','5c031d0d105130a5bbd5e2818e9000a0','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (11,'messages','72d5d9f477edd5c0defd4077862a0b29','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (12,'portal','dcec8bf9707483c77f38101164f1e7a1','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (13,'profiles','1e17d3bff6834d2942085d0805af0956','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (14,'deadlines','9677461896a9d073b355d49964f7b443','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (15,'litigation','57640edcc6e3e29625a2921830b7cbf8','2027-01-08 00:07:35');
INSERT INTO `schemaversion` VALUES (16,'imports','7b58f8c3af6fe2332f00a67e9261c599','2027-01-08 00:07:36');
INSERT INTO `schemaversion` VALUES (17,'trash','80f07fce3bcef12407348a64feeb665c','2027-01-08 00:07:36');
INSERT INTO `schemaversion` VALUES (18,'file-deletions','16c7d2af6a55d25c5050ee604c0fd140','2027-01-08 00:07:36');
CREATE TABLE `sessions` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `mobile` varchar(13) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `signInMethod` varchar(16) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deviceName` varchar(200) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `lastUsedAt` bigint(20) NOT NULL,
  `revocationCode` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `sessionsByMobile` (`mobile`),
  KEY `uid` (`uid`),
  CONSTRAINT `sessions_ibfk_1` FOREIGN KEY (`uid`) REFERENCES `users` (`uid`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `sessions` VALUES ('0021a04e-df9a-4580-9cdc-88928375c98d','+201142815140','a0d77e7f-2740-4493-9c97-a2b145b79da3','password','Galaxy A15',1799128800056,1799128800056,NULL);
CREATE TABLE `stageLinks` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `previousCaseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `stageLinksByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  KEY `officeId_2` (`officeId`,`previousCaseId`),
  CONSTRAINT `stageLinks_ibfk_1` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE,
  CONSTRAINT `stageLinks_ibfk_2` FOREIGN KEY (`officeId`, `previousCaseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `stageLinks` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','c495378d-f61e-4d48-9754-8f6f4d713878','690d97c1-b4a9-4d02-a5af-0a46e2e53ae6','d5d36c35-0290-431b-8071-39939b60051b',1799128800448,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800438,\"previousCaseId\":1799128800438}',19);
CREATE TABLE `steps` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `matterId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `title` varchar(200) NOT NULL,
  `dueDate` date DEFAULT NULL,
  `done` tinyint(1) NOT NULL,
  `doneDate` date DEFAULT NULL,
  `order` bigint(20) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `stepsByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`matterId`),
  CONSTRAINT `steps_ibfk_1` FOREIGN KEY (`officeId`, `matterId`) REFERENCES `matters` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `steps` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','d6f06305-46c6-4a61-a0f8-6f0cfd136785','55637acd-9dbe-47be-a438-88a435ce7546','س',NULL,0,NULL,0,1799128800591,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"matterId\":1799128800587,\"title\":1799128800587}',29);
CREATE TABLE `tasks` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `taskKind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `title` varchar(200) NOT NULL,
  `assigneeUid` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `dueDate` date NOT NULL,
  `done` tinyint(1) NOT NULL,
  `venue` varchar(200) NOT NULL,
  `referenceNumber` varchar(40) NOT NULL,
  `handoverDate` date DEFAULT NULL,
  `hearingDate` date DEFAULT NULL,
  `returnDate` date DEFAULT NULL,
  `serviceOutcome` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `expertName` varchar(200) NOT NULL,
  `sessionTime` char(5) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `tasksByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `tasks_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE,
  CONSTRAINT `tasks_ibfk_2` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `tasks` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','a4ba1919-4cfe-40fa-8364-6addbca80e1f','d5d36c35-0290-431b-8071-39939b60051b','administrative','س',NULL,'2027-01-05',0,'','',NULL,NULL,NULL,NULL,'',NULL,1799128800482,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"caseId\":1799128800474,\"title\":1799128800474,\"dueDate\":1799128800474}',20);
CREATE TABLE `templates` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `title` varchar(200) NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `body` mediumtext NOT NULL,
  `caseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `containsFees` tinyint(1) NOT NULL,
  `containsNotes` tinyint(1) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletedAt` bigint(20) DEFAULT NULL,
  `fieldTimestamps` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`fieldTimestamps`)),
  `version` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`id`),
  KEY `templatesByVersion` (`officeId`,`version`),
  KEY `officeId` (`officeId`,`caseId`),
  CONSTRAINT `templates_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE,
  CONSTRAINT `templates_ibfk_2` FOREIGN KEY (`officeId`, `caseId`) REFERENCES `cases` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `templates` VALUES ('c64b87a1-a98e-4f84-8bae-404430f672a3','165014bb-91d0-41c5-a46e-a3596883d876','س','other','س',NULL,0,0,1799128800510,'a0d77e7f-2740-4493-9c97-a2b145b79da3',NULL,'{\"title\":1799128800505,\"kind\":1799128800505,\"body\":1799128800505}',22);
CREATE TABLE `tombstones` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `resource` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deletionTimestamp` bigint(20) NOT NULL,
  `changeIds` longtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL CHECK (json_valid(`changeIds`)),
  PRIMARY KEY (`officeId`,`id`,`resource`),
  CONSTRAINT `tombstones_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `users` (
  `uid` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `mobile` varchar(13) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(200) NOT NULL,
  `passwordHash` varchar(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `privacyConsentAt` bigint(20) NOT NULL,
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`uid`),
  UNIQUE KEY `usersByMobile` (`mobile`),
  KEY `officeId` (`officeId`),
  CONSTRAINT `users_ibfk_1` FOREIGN KEY (`officeId`) REFERENCES `offices` (`officeId`) ON DELETE SET NULL
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `users` VALUES ('a0d77e7f-2740-4493-9c97-a2b145b79da3','+201142815140','منى الشريف','$argon2id$v=19$m=19456,t=2,p=1$93XHscjmoToNg37lNdmeHg$Bm2j+gc0SvoJZ41SOuDTo9ZboVF3P0FN6qGl/L1JitE',1799128800045,'c64b87a1-a98e-4f84-8bae-404430f672a3');
CREATE TABLE `verificationCodes` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `mobile` varchar(13) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `messageId` varchar(255) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `status` varchar(16) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `expiresAt` bigint(20) NOT NULL,
  PRIMARY KEY (`mobile`),
  KEY `verificationCodesById` (`id`),
  KEY `verificationCodesByMessage` (`messageId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
