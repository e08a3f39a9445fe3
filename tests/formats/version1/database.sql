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
INSERT INTO `appointments` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','f691caaa-dd99-4daf-a3ae-fd9e1f173286','س',1799107200000,NULL,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',1440,1799128800332,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"title\":1799128800319,\"dateTime\":1799128800319,\"ownerUid\":1799128800332}',11);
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
INSERT INTO `attemptCounters` VALUES ('ipAddress:5d35e9983f5901748dde76b03f4222115ec48f79c3021ea5aa262cad08d118b2',1,1799132400171);
INSERT INTO `attemptCounters` VALUES ('portal:dc46cf05891b442f267fe437b8252c136bda9bf623821593788d81bafaa7e7fb',0,1799129700180);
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
INSERT INTO `cases` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','171ada75-359e-4274-bf3b-c0ff67869b74','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"]',0,1799128800455,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800449,\"assignedUids\":1799128800449,\"court\":1799128800449,\"level\":1799128800449}',18);
INSERT INTO `cases` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','571dde5f-ce16-4c2b-93d9-5a695cd1fe6b','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"]',0,1799128800791,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800787,\"assignedUids\":1799128800787,\"court\":1799128800787,\"level\":1799128800787}',32);
INSERT INTO `cases` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','69c1e3d4-1e0d-4e74-bb88-1fc1e560c619','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"]',0,1799128800806,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800799,\"assignedUids\":1799128800799,\"court\":1799128800799,\"level\":1799128800799}',33);
INSERT INTO `cases` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','a32ed1e9-e4bd-406c-be7d-b30391688799','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"]',0,1799128800561,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800554,\"assignedUids\":1799128800554,\"court\":1799128800554,\"level\":1799128800554}',23);
INSERT INTO `cases` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','afa25b60-047a-4140-9ff4-efe2f32dfada','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','plaintiff','محكمة جنوب القاهرة الابتدائية','ordinary','primary','','1245',2026,'calendar','مدني كلي','open','[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"]',0,1799128800205,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800195,\"court\":1799128800195,\"level\":1799128800195,\"caseNumber\":1799128800195,\"caseYear\":1799128800195,\"classification\":1799128800195,\"assignedUids\":1799128800195}',5);
INSERT INTO `cases` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','b2a5cb68-5781-4ef1-a17f-635c56cebd1a','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"]',0,1799128800249,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800235,\"assignedUids\":1799128800235,\"court\":1799128800235,\"level\":1799128800235}',7);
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
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','8e30f8c8-c26f-4df1-ad23-eee6bddd25b9',3,'clients','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800119,'{\"name\":\"أحمد عبد الله منصور\",\"mobile\":\"+201253198787\"}','{\"name\":1799128800057,\"mobile\":1799128800057}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','ace11706-997a-4b55-974c-7fe1d34019bc',4,'clients','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800155,'{\"portalEnabled\":true}','{\"portalEnabled\":1799128800155}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','a4c6d288-f767-45f7-a53d-ac56b4e2a47a',5,'cases','afa25b60-047a-4140-9ff4-efe2f32dfada','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800205,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"court\":\"محكمة جنوب القاهرة الابتدائية\",\"level\":\"primary\",\"caseNumber\":\"1245\",\"caseYear\":2026,\"classification\":\"مدني كلي\",\"assignedUids\":[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"]}','{\"clientId\":1799128800195,\"court\":1799128800195,\"level\":1799128800195,\"caseNumber\":1799128800195,\"caseYear\":1799128800195,\"classification\":1799128800195,\"assignedUids\":1799128800195}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','3ce60764-30c8-478e-bd58-5e5ddc4917b2',6,'clients','6a66941f-9856-4213-a960-81407474d979','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800227,'{\"name\":\"س\"}','{\"name\":1799128800216}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','201aa0bd-6886-4dc0-ad2e-134b506ab3ed',7,'cases','b2a5cb68-5781-4ef1-a17f-635c56cebd1a','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800249,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"assignedUids\":[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800235,\"assignedUids\":1799128800235,\"court\":1799128800235,\"level\":1799128800235}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','c6a4ee1d-e808-4388-829c-e7dd39a444e8',8,'litigants','b31339e0-a6d1-4def-a275-3c5bcd5988ea','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800268,'{\"caseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\",\"name\":\"س\",\"capacity\":\"other\"}','{\"caseId\":1799128800260,\"name\":1799128800260,\"capacity\":1799128800260}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','423889db-2533-4a26-aa09-cee9a39b6bab',9,'notes','97e184ff-d0ad-4afa-a14c-d8fbcbb6cfbc','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800291,'{\"caseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\",\"text\":\"س\"}','{\"caseId\":1799128800282,\"text\":1799128800282}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','d3904e70-58b8-4487-a08c-e3ada8113aad',10,'hearings','a05a5ad9-9826-4164-af88-9a88f7e0af05','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800307,'{\"caseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\",\"dateTime\":1799107200000}','{\"caseId\":1799128800301,\"dateTime\":1799128800301}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','918a105f-5aa7-4adb-8f0e-51859917ba3f',11,'appointments','f691caaa-dd99-4daf-a3ae-fd9e1f173286','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800332,'{\"title\":\"س\",\"dateTime\":1799107200000,\"ownerUid\":\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"}','{\"title\":1799128800319,\"dateTime\":1799128800319}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','fa5cbc30-1189-40a4-b1af-fc68a1122485',12,'messages','bfc50603-88df-4174-91e3-06f5350be3c2','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800352,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"text\":\"س\",\"senderRole\":\"office\",\"sentAt\":1799128800352,\"readAt\":null}','{\"clientId\":1799128800341,\"text\":1799128800341}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','88e3a4dc-05df-4602-aa34-b320b8b3b595',13,'deadlines','5451f0e6-e919-4794-a819-e3a369ea5aa4','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800368,'{\"caseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\",\"ruleId\":\"civil_appeal\",\"triggerDate\":\"2027-01-05\"}','{\"caseId\":1799128800362,\"ruleId\":1799128800362,\"triggerDate\":1799128800362}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','0f5928bb-7d96-4fcb-a5dc-bc160967662a',14,'holidays','a37362e6-59ba-4cc6-b7f3-14993fb82119','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800391,'{\"name\":\"س\",\"date\":\"2027-01-05\"}','{\"name\":1799128800381,\"date\":1799128800381}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','d1c42365-1292-40bc-9899-e1a7285abc02',15,'powers','7674cf7c-a3fa-4f87-8030-69957d0f227d','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800410,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128800401,\"powerNumber\":1799128800401,\"powerYear\":1799128800401}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','4513c574-9ca7-4c21-b27e-2fb99756582f',16,'powers','6d30a0d3-75a5-4b1c-9a5a-04ec41cddfcb','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800421,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128800417,\"powerNumber\":1799128800417,\"powerYear\":1799128800417}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','5fe4e29c-16b7-4a61-a468-6714af52d609',17,'powerLinks','b2259bfc-60ca-4890-9bf3-4a2137b3bcc9','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800438,'{\"caseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\",\"powerId\":\"6d30a0d3-75a5-4b1c-9a5a-04ec41cddfcb\"}','{\"caseId\":1799128800431,\"powerId\":1799128800431}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','599e2b7a-3b63-475a-bf3c-188955938dfc',18,'cases','171ada75-359e-4274-bf3b-c0ff67869b74','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800455,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"assignedUids\":[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800449,\"assignedUids\":1799128800449,\"court\":1799128800449,\"level\":1799128800449}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','3248d5db-218b-4e56-88ef-eda1bebfd067',19,'stageLinks','99afb943-6456-40e8-9a84-d0e3cbc5f462','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800472,'{\"caseId\":\"171ada75-359e-4274-bf3b-c0ff67869b74\",\"previousCaseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\"}','{\"caseId\":1799128800467,\"previousCaseId\":1799128800467}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','978a085d-7ef3-4d1e-b047-fd50bd5a8e51',20,'tasks','0fb0e641-eaf7-4104-99ec-b7712fa2c85a','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800500,'{\"caseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\",\"title\":\"س\",\"dueDate\":\"2027-01-05\"}','{\"caseId\":1799128800485,\"title\":1799128800485,\"dueDate\":1799128800485}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','4cd86c20-1dd0-4a30-9cd0-73b7cab9c543',21,'letterheads','64678b70-f9cf-4185-9ae7-422f7e0917f6','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800524,'{\"address\":\"س\"}','{\"address\":1799128800510}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','5e3e67d7-41fd-46d4-b432-c473ac9bc67c',22,'templates','dffcdf42-36a5-49fe-93bb-6ab139e5581f','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800543,'{\"title\":\"س\",\"kind\":\"other\",\"body\":\"س\"}','{\"title\":1799128800535,\"kind\":1799128800535,\"body\":1799128800535}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','90d142fb-2c11-421f-8ba2-f6a4b4cc7a5b',23,'cases','a32ed1e9-e4bd-406c-be7d-b30391688799','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800561,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"assignedUids\":[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800554,\"assignedUids\":1799128800554,\"court\":1799128800554,\"level\":1799128800554}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','8cbfe7d5-df91-4e53-98b1-5b32008e733b',24,'fees','a32ed1e9-e4bd-406c-be7d-b30391688799','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800591,'{\"caseId\":\"a32ed1e9-e4bd-406c-be7d-b30391688799\",\"agreed\":1}','{\"caseId\":1799128800575,\"agreed\":1799128800575}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','ffa6ffbb-c032-44e9-8fe4-88a62f1a3c6f',25,'payments','f72abbd7-1b93-47cb-9fe9-1e4a9b5e8358','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800615,'{\"caseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\",\"date\":\"2027-01-05\",\"amount\":1}','{\"caseId\":1799128800606,\"date\":1799128800606,\"amount\":1799128800606}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','209ea5d3-21e4-4ccd-8c23-17c25f0bce20',26,'expenses','64412d15-bbdd-4bb1-aef6-3f57d47b9416','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800636,'{\"caseId\":\"afa25b60-047a-4140-9ff4-efe2f32dfada\",\"date\":\"2027-01-05\",\"amount\":1}','{\"caseId\":1799128800629,\"date\":1799128800629,\"amount\":1799128800629}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','b3a322f3-00b1-41b2-aaa7-4bf662cb4efc',27,'matters','59c3507d-7c0e-405b-bc89-cb5198d412d9','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800661,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"title\":\"س\"}','{\"clientId\":1799128800652,\"title\":1799128800652}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','c6fc7321-a694-4039-bc4b-5ef309f86647',28,'matters','6f6dd4c5-bce1-497b-a218-d6fc2a11572e','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800680,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"title\":\"س\"}','{\"clientId\":1799128800672,\"title\":1799128800672}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','477b0751-c341-45b7-a5b5-723f581d5a9c',29,'steps','1cb87c55-5cfc-4fc1-802b-ca0e79944ca9','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800701,'{\"matterId\":\"6f6dd4c5-bce1-497b-a218-d6fc2a11572e\",\"title\":\"س\"}','{\"matterId\":1799128800690,\"title\":1799128800690}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','fc7acf61-366e-4a4b-bff8-956464e3e0bd',30,'documents','901c2272-9fdf-4697-8c56-ed95107e70f5','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800763,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"caseId\":null,\"title\":\"صحيفة الدعوى\",\"pages\":null,\"sharedWithClient\":false,\"containsFees\":false,\"containsNotes\":false,\"mime\":\"application/pdf\",\"byteCount\":66000,\"storagePath\":\"offices/a1da132a-b93d-485b-98d4-cdf5bb11f060/documents/6db62294-7c6b-4da2-8238-9a2e558c5cef\"}','{\"clientId\":1799128800763,\"caseId\":1799128800763,\"title\":1799128800763,\"pages\":1799128800763,\"sharedWithClient\":1799128800763,\"containsFees\":1799128800763,\"containsNotes\":1799128800763,\"mime\":1799128800763,\"byteCount\":1799128800763,\"storagePath\":1799128800763}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','ce89c4d3-9f09-4f70-8cda-775aa24890b7',31,'powers','1b89c248-bbe3-4792-8b5f-b47dff2b2d08','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800782,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128800778,\"powerNumber\":1799128800778,\"powerYear\":1799128800778}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','8ca68226-45b5-4961-bb3d-5ad81affd44d',32,'cases','571dde5f-ce16-4c2b-93d9-5a695cd1fe6b','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800791,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"assignedUids\":[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800787,\"assignedUids\":1799128800787,\"court\":1799128800787,\"level\":1799128800787}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','def106e3-9504-4f76-acdf-7f5a1664188b',33,'cases','69c1e3d4-1e0d-4e74-bb88-1fc1e560c619','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800806,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"assignedUids\":[\"9cdf52de-fb0b-482b-9c6d-3089382c49cf\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800799,\"assignedUids\":1799128800799,\"court\":1799128800799,\"level\":1799128800799}','[]');
INSERT INTO `changeLog` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','53f541b6-f8f7-4fce-a716-8691ef83a158',34,'matters','fd2ac253-fdff-4c85-8985-5402552ce35f','9cdf52de-fb0b-482b-9c6d-3089382c49cf',1799128800820,'{\"clientId\":\"5bda42c6-9cf5-4708-9cdf-2d6f75817e96\",\"title\":\"س\"}','{\"clientId\":1799128800814,\"title\":1799128800814}','[]');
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
INSERT INTO `clients` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','أحمد عبد الله منصور','+201253198787','','',1,1799128800119,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"name\":1799128800057,\"mobile\":1799128800057,\"portalEnabled\":1799128800155}',4);
INSERT INTO `clients` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','6a66941f-9856-4213-a960-81407474d979','س','','','',0,1799128800227,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"name\":1799128800216}',6);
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
INSERT INTO `deadlines` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','5451f0e6-e919-4794-a819-e3a369ea5aa4','afa25b60-047a-4140-9ff4-efe2f32dfada','civil_appeal','2027-01-05',0,NULL,NULL,0,1799128800368,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800362,\"ruleId\":1799128800362,\"triggerDate\":1799128800362}',13);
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
INSERT INTO `documents` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','901c2272-9fdf-4697-8c56-ed95107e70f5','5bda42c6-9cf5-4708-9cdf-2d6f75817e96',NULL,'صحيفة الدعوى',NULL,0,0,0,'application/pdf',66000,'offices/a1da132a-b93d-485b-98d4-cdf5bb11f060/documents/6db62294-7c6b-4da2-8238-9a2e558c5cef',1799128800763,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800763,\"caseId\":1799128800763,\"title\":1799128800763,\"pages\":1799128800763,\"sharedWithClient\":1799128800763,\"containsFees\":1799128800763,\"containsNotes\":1799128800763,\"mime\":1799128800763,\"byteCount\":1799128800763,\"storagePath\":1799128800763}',30);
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
INSERT INTO `expenses` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','64412d15-bbdd-4bb1-aef6-3f57d47b9416','afa25b60-047a-4140-9ff4-efe2f32dfada','2027-01-05',1.00,'',1799128800636,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800629,\"date\":1799128800629,\"amount\":1799128800629}',26);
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
INSERT INTO `fees` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','a32ed1e9-e4bd-406c-be7d-b30391688799','a32ed1e9-e4bd-406c-be7d-b30391688799',1.00,1799128800591,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800575,\"agreed\":1799128800575}',24);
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
INSERT INTO `hearings` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','a05a5ad9-9826-4164-af88-9a88f7e0af05','afa25b60-047a-4140-9ff4-efe2f32dfada',1799107200000,'',NULL,NULL,'',NULL,1440,1799128800307,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800301,\"dateTime\":1799128800301}',10);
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
INSERT INTO `holidays` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','a37362e6-59ba-4cc6-b7f3-14993fb82119','س','2027-01-05',1,1799128800391,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"name\":1799128800381,\"date\":1799128800381}',14);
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
INSERT INTO `letterheads` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','64678b70-f9cf-4185-9ae7-422f7e0917f6','س','',1799128800524,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"address\":1799128800510}',21);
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
INSERT INTO `litigants` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','b31339e0-a6d1-4def-a275-3c5bcd5988ea','afa25b60-047a-4140-9ff4-efe2f32dfada','س','other',1799128800268,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800260,\"name\":1799128800260,\"capacity\":1799128800260}',8);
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
INSERT INTO `matters` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','59c3507d-7c0e-405b-bc89-cb5198d412d9','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','س','',1799128800661,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800652,\"title\":1799128800652}',27);
INSERT INTO `matters` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','6f6dd4c5-bce1-497b-a218-d6fc2a11572e','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','س','',1799128800680,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800672,\"title\":1799128800672}',28);
INSERT INTO `matters` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','fd2ac253-fdff-4c85-8985-5402552ce35f','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','س','',1799128800820,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800814,\"title\":1799128800814}',34);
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
INSERT INTO `members` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','9cdf52de-fb0b-482b-9c6d-3089382c49cf','منى الشريف','+201148560440','owner',1,1,'active',1799128800031,0);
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
INSERT INTO `messages` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','bfc50603-88df-4174-91e3-06f5350be3c2','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','س',NULL,'office',1799128800352,NULL,1799128800352,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800341,\"text\":1799128800341,\"senderRole\":1799128800352,\"sentAt\":1799128800352,\"readAt\":1799128800352}',12);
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
INSERT INTO `notes` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','97e184ff-d0ad-4afa-a14c-d8fbcbb6cfbc','afa25b60-047a-4140-9ff4-efe2f32dfada','س',1799128800291,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800282,\"text\":1799128800282}',9);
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
INSERT INTO `offices` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','مكتب الميزان للمحاماة','2028-01-05',1799128800001,'9f636568-11b2-446c-bf6d-57eac81821a6',34,2);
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
INSERT INTO `payments` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','f72abbd7-1b93-47cb-9fe9-1e4a9b5e8358','afa25b60-047a-4140-9ff4-efe2f32dfada','2027-01-05',1.00,'',1799128800615,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800606,\"date\":1799128800606,\"amount\":1799128800606}',25);
CREATE TABLE `portalCodes` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`officeId`,`clientId`),
  UNIQUE KEY `portalCodesByHash` (`codeHash`),
  CONSTRAINT `portalCodes_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `portalCodes` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','e9bed8cab3d5a6afe3a12ee73de31bad33558eb45c146e71f2decbfd9b7664ff');
CREATE TABLE `portalSessions` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lastUsedAt` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`clientId`,`id`),
  UNIQUE KEY `portalSessionsById` (`id`),
  CONSTRAINT `portalSessions_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `portalCodes` (`officeId`, `clientId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `portalSessions` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','0acfe7aa-27c5-41d3-9e05-9379d8a031bb',1799128800182);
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
INSERT INTO `powerLinks` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','b2259bfc-60ca-4890-9bf3-4a2137b3bcc9','afa25b60-047a-4140-9ff4-efe2f32dfada','6d30a0d3-75a5-4b1c-9a5a-04ec41cddfcb',1799128800438,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800431,\"powerId\":1799128800431}',17);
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
INSERT INTO `powers` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','1b89c248-bbe3-4792-8b5f-b47dff2b2d08','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','1','',2026,'','litigation',1799128800782,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800778,\"powerNumber\":1799128800778,\"powerYear\":1799128800778}',31);
INSERT INTO `powers` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','6d30a0d3-75a5-4b1c-9a5a-04ec41cddfcb','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','1','',2026,'','litigation',1799128800421,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800417,\"powerNumber\":1799128800417,\"powerYear\":1799128800417}',16);
INSERT INTO `powers` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','7674cf7c-a3fa-4f87-8030-69957d0f227d','5bda42c6-9cf5-4708-9cdf-2d6f75817e96','1','',2026,'','litigation',1799128800410,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"clientId\":1799128800401,\"powerNumber\":1799128800401,\"powerYear\":1799128800401}',15);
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
INSERT INTO `pushDevices` VALUES ('a394ae50-d61f-424b-8687-c2528167d958',1799128800971);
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
INSERT INTO `schemaversion` VALUES (1,'accounts','9cd5e9ab8a353d604a56c2c291bd0788','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (2,'sync','55745fafbd4496420e0570f42075516d','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (3,'cases','12dfb1cb7e189d6b14304fa6724fdb3b','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (4,'appointments','06eadf02449bbfcc55df0f739204ce43','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (5,'notifications','8da570313e8e561813495e2a7fa1aea7','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (6,'fees','6638741be17500a56eee53eef3d457c5','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (7,'matters','1e66ece2f17207e58218c8efd144a28b','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (8,'documents','e34dcfc785f28e472aa7202ab684ac83','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (9,'templates','96fc31b2216e5fb5cc792943e075afa7','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (10,'assistant-runs','5c031d0d105130a5bbd5e2818e9000a0','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (11,'messages','72d5d9f477edd5c0defd4077862a0b29','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (12,'portal','dcec8bf9707483c77f38101164f1e7a1','2027-01-08 00:02:26');
INSERT INTO `schemaversion` VALUES (13,'profiles','1e17d3bff6834d2942085d0805af0956','2027-01-08 00:02:27');
INSERT INTO `schemaversion` VALUES (14,'deadlines','9677461896a9d073b355d49964f7b443','2027-01-08 00:02:27');
INSERT INTO `schemaversion` VALUES (15,'litigation','57640edcc6e3e29625a2921830b7cbf8','2027-01-08 00:02:27');
INSERT INTO `schemaversion` VALUES (16,'imports','7b58f8c3af6fe2332f00a67e9261c599','2027-01-08 00:02:27');
INSERT INTO `schemaversion` VALUES (17,'trash','80f07fce3bcef12407348a64feeb665c','2027-01-08 00:02:27');
INSERT INTO `schemaversion` VALUES (18,'file-deletions','16c7d2af6a55d25c5050ee604c0fd140','2027-01-08 00:02:27');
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
INSERT INTO `sessions` VALUES ('a394ae50-d61f-424b-8687-c2528167d958','+201148560440','9cdf52de-fb0b-482b-9c6d-3089382c49cf','password','Galaxy A15',1799128800046,1799128800046,NULL);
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
INSERT INTO `stageLinks` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','99afb943-6456-40e8-9a84-d0e3cbc5f462','171ada75-359e-4274-bf3b-c0ff67869b74','afa25b60-047a-4140-9ff4-efe2f32dfada',1799128800472,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800467,\"previousCaseId\":1799128800467}',19);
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
INSERT INTO `steps` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','1cb87c55-5cfc-4fc1-802b-ca0e79944ca9','6f6dd4c5-bce1-497b-a218-d6fc2a11572e','س',NULL,0,NULL,0,1799128800701,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"matterId\":1799128800690,\"title\":1799128800690}',29);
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
INSERT INTO `tasks` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','0fb0e641-eaf7-4104-99ec-b7712fa2c85a','afa25b60-047a-4140-9ff4-efe2f32dfada','administrative','س',NULL,'2027-01-05',0,'','',NULL,NULL,NULL,NULL,'',NULL,1799128800500,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"caseId\":1799128800485,\"title\":1799128800485,\"dueDate\":1799128800485}',20);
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
INSERT INTO `templates` VALUES ('a1da132a-b93d-485b-98d4-cdf5bb11f060','dffcdf42-36a5-49fe-93bb-6ab139e5581f','س','other','س',NULL,0,0,1799128800543,'9cdf52de-fb0b-482b-9c6d-3089382c49cf',NULL,'{\"title\":1799128800535,\"kind\":1799128800535,\"body\":1799128800535}',22);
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
INSERT INTO `users` VALUES ('9cdf52de-fb0b-482b-9c6d-3089382c49cf','+201148560440','منى الشريف','$argon2id$v=19$m=19456,t=2,p=1$XZzMN7FlZDR+qxTanhdz3g$Eq1wzzUfzTlZ7BNHMBsqOwYHzPKKfgW2H8Ehn/cWKp8',1799128800031,'a1da132a-b93d-485b-98d4-cdf5bb11f060');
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
