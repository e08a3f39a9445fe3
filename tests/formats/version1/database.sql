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
INSERT INTO `appointments` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','5784dd27-a53e-44bd-947c-798770880bb6','س',1799107200000,NULL,'410ff061-322c-4c8e-b96e-365cebd0b1fd',1440,1799128800579,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"title\":1799128800572,\"dateTime\":1799128800572,\"ownerUid\":1799128800579}',11);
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
INSERT INTO `attemptCounters` VALUES ('ipAddress:5d35e9983f5901748dde76b03f4222115ec48f79c3021ea5aa262cad08d118b2',1,1799132400202);
INSERT INTO `attemptCounters` VALUES ('portal:6c7b660dc2b9f81ce79287c3c7a63b6d4ffcdeeaae6c4f6b3ca374efc01aa88d',0,1799129700208);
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
INSERT INTO `cases` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','01199e63-25b3-4000-b87c-d4151fbe5f81','45911650-f5ff-48a7-8755-da21ee22022c','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"]',0,1799128801014,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128801002,\"assignedUids\":1799128801002,\"court\":1799128801002,\"level\":1799128801002}',23);
INSERT INTO `cases` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','28ed78c8-a67d-4cae-9617-b3e5460be037','45911650-f5ff-48a7-8755-da21ee22022c','plaintiff','محكمة جنوب القاهرة الابتدائية','ordinary','primary','','1245',2026,'calendar','مدني كلي','open','[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"]',0,1799128800260,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128800235,\"court\":1799128800235,\"level\":1799128800235,\"caseNumber\":1799128800235,\"caseYear\":1799128800235,\"classification\":1799128800235,\"assignedUids\":1799128800235}',5);
INSERT INTO `cases` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','7e0ad451-2dae-414f-ae62-70a8035da12b','45911650-f5ff-48a7-8755-da21ee22022c','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"]',0,1799128801383,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128801378,\"assignedUids\":1799128801378,\"court\":1799128801378,\"level\":1799128801378}',32);
INSERT INTO `cases` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','962b7857-161a-4cc1-bfd2-2b899ef46211','45911650-f5ff-48a7-8755-da21ee22022c','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"]',0,1799128800376,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128800346,\"assignedUids\":1799128800346,\"court\":1799128800346,\"level\":1799128800346}',7);
INSERT INTO `cases` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','aa81c927-3c9b-4647-a2df-60d0913bdde4','45911650-f5ff-48a7-8755-da21ee22022c','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"]',0,1799128800856,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128800847,\"assignedUids\":1799128800847,\"court\":1799128800847,\"level\":1799128800847}',18);
INSERT INTO `cases` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','b10bd50c-1e3b-41e9-b609-9d809b4bde78','45911650-f5ff-48a7-8755-da21ee22022c','plaintiff','س','ordinary','other','','',NULL,'calendar','','open','[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"]',0,1799128801397,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128801392,\"assignedUids\":1799128801392,\"court\":1799128801392,\"level\":1799128801392}',33);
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
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','d6f2c192-3d59-46e9-8f25-34e4c5259d05',3,'clients','45911650-f5ff-48a7-8755-da21ee22022c','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800124,'{\"name\":\"أحمد عبد الله منصور\",\"mobile\":\"+201267970572\"}','{\"name\":1799128800060,\"mobile\":1799128800060}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','ac35b857-7278-4373-88e3-39959dbf438c',4,'clients','45911650-f5ff-48a7-8755-da21ee22022c','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800176,'{\"portalEnabled\":true}','{\"portalEnabled\":1799128800176}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','51d5a517-f992-4b67-a620-c4f2a135d56c',5,'cases','28ed78c8-a67d-4cae-9617-b3e5460be037','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800260,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"court\":\"محكمة جنوب القاهرة الابتدائية\",\"level\":\"primary\",\"caseNumber\":\"1245\",\"caseYear\":2026,\"classification\":\"مدني كلي\",\"assignedUids\":[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"]}','{\"clientId\":1799128800235,\"court\":1799128800235,\"level\":1799128800235,\"caseNumber\":1799128800235,\"caseYear\":1799128800235,\"classification\":1799128800235,\"assignedUids\":1799128800235}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','9aab5149-8dc1-440c-abf4-46873fb6eedd',6,'clients','2b49d865-e207-4d68-9862-6186dfff6c97','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800326,'{\"name\":\"س\"}','{\"name\":1799128800297}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','5653bb20-698f-4a48-bd34-e4cc2038e99d',7,'cases','962b7857-161a-4cc1-bfd2-2b899ef46211','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800376,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"assignedUids\":[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800346,\"assignedUids\":1799128800346,\"court\":1799128800346,\"level\":1799128800346}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','4f24df58-1da2-4dd6-8f3f-a75625738153',8,'litigants','e430b604-6660-46c3-a8ec-30d1afe95d48','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800443,'{\"caseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\",\"name\":\"س\",\"capacity\":\"other\"}','{\"caseId\":1799128800433,\"name\":1799128800433,\"capacity\":1799128800433}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','2f0fe54e-b3b2-46d2-a6ab-e187e3f2093a',9,'notes','f5c6cf28-6beb-4276-bad0-0d00df3207af','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800494,'{\"caseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\",\"text\":\"س\"}','{\"caseId\":1799128800459,\"text\":1799128800459}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','dccdb751-a5a1-4b25-958a-c386ba424313',10,'hearings','83c4af2c-c52f-486a-ad0a-bdab855edc5b','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800550,'{\"caseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\",\"dateTime\":1799107200000}','{\"caseId\":1799128800529,\"dateTime\":1799128800529}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','3e6b923b-01ea-46da-95bd-aaed9d3f9a1c',11,'appointments','5784dd27-a53e-44bd-947c-798770880bb6','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800579,'{\"title\":\"س\",\"dateTime\":1799107200000,\"ownerUid\":\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"}','{\"title\":1799128800572,\"dateTime\":1799128800572}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','2df99bc5-85f2-4eec-a5a3-588b8eb74260',12,'messages','c823461e-b78e-44d7-b989-4bd05ec2cc23','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800625,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"text\":\"س\",\"senderRole\":\"office\",\"sentAt\":1799128800625,\"readAt\":null}','{\"clientId\":1799128800598,\"text\":1799128800598}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','faaaddef-2e3d-4668-bab2-12b8da8c45bc',13,'deadlines','eb5a98f4-a689-4f29-ab19-45ec61c9ee99','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800657,'{\"caseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\",\"ruleId\":\"civil_appeal\",\"triggerDate\":\"2027-01-05\"}','{\"caseId\":1799128800648,\"ruleId\":1799128800648,\"triggerDate\":1799128800648}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','4bb57816-8d55-4be5-b428-51c9aa653856',14,'holidays','80436ecf-dbc1-4f75-913a-7cd9872c776f','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800695,'{\"name\":\"س\",\"date\":\"2027-01-05\"}','{\"name\":1799128800677,\"date\":1799128800677}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','cfb6d5ee-cf9a-4475-a823-abeff9ee4384',15,'powers','bd5682b8-58d1-46c1-af57-46989498864f','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800741,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128800727,\"powerNumber\":1799128800727,\"powerYear\":1799128800727}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','01ca0e2c-6f9e-4c47-a1e9-29abd613b34f',16,'powers','0fa8bf5c-1b15-4c7c-9c2d-184756f6a342','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800787,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128800776,\"powerNumber\":1799128800776,\"powerYear\":1799128800776}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','3d6056d6-9773-46e3-a396-f5637f382da4',17,'powerLinks','a93461db-b567-40c2-96f2-42ec741aa8cf','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800830,'{\"caseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\",\"powerId\":\"0fa8bf5c-1b15-4c7c-9c2d-184756f6a342\"}','{\"caseId\":1799128800804,\"powerId\":1799128800804}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','f60beebc-0518-43cf-ab2a-e0484097b281',18,'cases','aa81c927-3c9b-4647-a2df-60d0913bdde4','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800856,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"assignedUids\":[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128800847,\"assignedUids\":1799128800847,\"court\":1799128800847,\"level\":1799128800847}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','94a48792-a8cb-4689-bbcf-9cfd1d6c0cfb',19,'stageLinks','5c950cf6-50f7-4aef-9938-5d1b23649614','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800880,'{\"caseId\":\"aa81c927-3c9b-4647-a2df-60d0913bdde4\",\"previousCaseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\"}','{\"caseId\":1799128800870,\"previousCaseId\":1799128800870}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','997acf2d-c363-47d8-9aad-f407058aef6b',20,'tasks','592750f8-8bbd-4bf6-bd4b-b279d4c77e3a','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800924,'{\"caseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\",\"title\":\"س\",\"dueDate\":\"2027-01-05\"}','{\"caseId\":1799128800902,\"title\":1799128800902,\"dueDate\":1799128800902}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','e8020fa1-ada5-4ee7-aabf-9258c059799c',21,'letterheads','3f317d46-ca9b-4394-ba02-410a38f444bf','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800960,'{\"address\":\"س\"}','{\"address\":1799128800946}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','5b0c75c5-503a-4260-a342-ff8f46c1bd62',22,'templates','72441661-9d21-4cbe-98fd-8d985072a092','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128800984,'{\"title\":\"س\",\"kind\":\"other\",\"body\":\"س\"}','{\"title\":1799128800970,\"kind\":1799128800970,\"body\":1799128800970}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','8e47a328-21ce-470e-9bde-475dc2eccd51',23,'cases','01199e63-25b3-4000-b87c-d4151fbe5f81','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801014,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"assignedUids\":[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128801002,\"assignedUids\":1799128801002,\"court\":1799128801002,\"level\":1799128801002}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','bff3b9e9-74ab-4b0c-b36f-be8af31a0c38',24,'fees','01199e63-25b3-4000-b87c-d4151fbe5f81','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801039,'{\"caseId\":\"01199e63-25b3-4000-b87c-d4151fbe5f81\",\"agreed\":1}','{\"caseId\":1799128801027,\"agreed\":1799128801027}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','5db8f8c6-9e81-4a06-acfd-19a990fbd8f9',25,'payments','ea4a6629-124e-4e0b-894f-482d95c4e9e8','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801067,'{\"caseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\",\"date\":\"2027-01-05\",\"amount\":1}','{\"caseId\":1799128801056,\"date\":1799128801056,\"amount\":1799128801056}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','5879f820-58f1-459f-b38e-80a5796b1b03',26,'expenses','7d071dac-c1d1-45c0-bc97-6fa6deac8b47','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801114,'{\"caseId\":\"28ed78c8-a67d-4cae-9617-b3e5460be037\",\"date\":\"2027-01-05\",\"amount\":1}','{\"caseId\":1799128801103,\"date\":1799128801103,\"amount\":1799128801103}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','0c45cf1a-8ecf-46df-8c9d-b9078a47b69d',27,'matters','55fa5312-68ff-4585-b203-bfa95e0c6338','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801142,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"title\":\"س\"}','{\"clientId\":1799128801130,\"title\":1799128801130}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','7990a971-ca15-424c-b05b-a0cb7f0dd265',28,'matters','befa374a-877a-4c77-be8b-a4d0c43cfd5c','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801167,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"title\":\"س\"}','{\"clientId\":1799128801153,\"title\":1799128801153}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','a203a657-bf17-4054-96d7-b9e4a6d12dbe',29,'steps','14cbce8f-3fb4-4173-b429-8c41998df142','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801198,'{\"matterId\":\"befa374a-877a-4c77-be8b-a4d0c43cfd5c\",\"title\":\"س\"}','{\"matterId\":1799128801182,\"title\":1799128801182}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','81f6e98e-1bde-4e91-bde7-b73d1756e387',30,'documents','e5e6b7ca-bf48-42af-916e-c446d0fad8fa','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801315,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"caseId\":null,\"title\":\"صحيفة الدعوى\",\"pages\":null,\"sharedWithClient\":false,\"containsFees\":false,\"containsNotes\":false,\"mime\":\"application/pdf\",\"byteCount\":66000,\"storagePath\":\"offices/428b5437-bd11-4467-970c-a93ae34a6563/documents/437856bf-e906-484b-afe7-43bf2a9f408c\"}','{\"clientId\":1799128801315,\"caseId\":1799128801315,\"title\":1799128801315,\"pages\":1799128801315,\"sharedWithClient\":1799128801315,\"containsFees\":1799128801315,\"containsNotes\":1799128801315,\"mime\":1799128801315,\"byteCount\":1799128801315,\"storagePath\":1799128801315}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','a3f4f003-c36c-4a8b-9c03-f2cacc6a25f4',31,'powers','da6b0a7b-e1d9-4723-b121-09d3a41987f0','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801358,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"powerNumber\":\"1\",\"powerYear\":2026}','{\"clientId\":1799128801348,\"powerNumber\":1799128801348,\"powerYear\":1799128801348}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','4d0d78dd-0df9-477d-aaae-eeedc6d90c89',32,'cases','7e0ad451-2dae-414f-ae62-70a8035da12b','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801383,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"assignedUids\":[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128801378,\"assignedUids\":1799128801378,\"court\":1799128801378,\"level\":1799128801378}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','e60ec8e6-d9a7-4098-8d75-b3153cfa7b0b',33,'cases','b10bd50c-1e3b-41e9-b609-9d809b4bde78','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801397,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"assignedUids\":[\"410ff061-322c-4c8e-b96e-365cebd0b1fd\"],\"court\":\"س\",\"level\":\"other\"}','{\"clientId\":1799128801392,\"assignedUids\":1799128801392,\"court\":1799128801392,\"level\":1799128801392}','[]');
INSERT INTO `changeLog` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','35119447-e3ee-458a-aa32-0a9bf4b36cff',34,'matters','de8e3b2c-9110-4e1e-a48c-c03e6810873c','410ff061-322c-4c8e-b96e-365cebd0b1fd',1799128801435,'{\"clientId\":\"45911650-f5ff-48a7-8755-da21ee22022c\",\"title\":\"س\"}','{\"clientId\":1799128801418,\"title\":1799128801418}','[]');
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
INSERT INTO `clients` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','2b49d865-e207-4d68-9862-6186dfff6c97','س','','','',0,1799128800326,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"name\":1799128800297}',6);
INSERT INTO `clients` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','45911650-f5ff-48a7-8755-da21ee22022c','أحمد عبد الله منصور','+201267970572','','',1,1799128800124,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"name\":1799128800060,\"mobile\":1799128800060,\"portalEnabled\":1799128800176}',4);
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
INSERT INTO `deadlines` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','eb5a98f4-a689-4f29-ab19-45ec61c9ee99','28ed78c8-a67d-4cae-9617-b3e5460be037','civil_appeal','2027-01-05',0,NULL,NULL,0,1799128800657,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128800648,\"ruleId\":1799128800648,\"triggerDate\":1799128800648}',13);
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
INSERT INTO `documents` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','e5e6b7ca-bf48-42af-916e-c446d0fad8fa','45911650-f5ff-48a7-8755-da21ee22022c',NULL,'صحيفة الدعوى',NULL,0,0,0,'application/pdf',66000,'offices/428b5437-bd11-4467-970c-a93ae34a6563/documents/437856bf-e906-484b-afe7-43bf2a9f408c',1799128801315,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128801315,\"caseId\":1799128801315,\"title\":1799128801315,\"pages\":1799128801315,\"sharedWithClient\":1799128801315,\"containsFees\":1799128801315,\"containsNotes\":1799128801315,\"mime\":1799128801315,\"byteCount\":1799128801315,\"storagePath\":1799128801315}',30);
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
INSERT INTO `expenses` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','7d071dac-c1d1-45c0-bc97-6fa6deac8b47','28ed78c8-a67d-4cae-9617-b3e5460be037','2027-01-05',1.00,'',1799128801114,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128801103,\"date\":1799128801103,\"amount\":1799128801103}',26);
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
INSERT INTO `fees` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','01199e63-25b3-4000-b87c-d4151fbe5f81','01199e63-25b3-4000-b87c-d4151fbe5f81',1.00,1799128801039,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128801027,\"agreed\":1799128801027}',24);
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
INSERT INTO `hearings` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','83c4af2c-c52f-486a-ad0a-bdab855edc5b','28ed78c8-a67d-4cae-9617-b3e5460be037',1799107200000,'',NULL,NULL,'',NULL,1440,1799128800550,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128800529,\"dateTime\":1799128800529}',10);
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
INSERT INTO `holidays` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','80436ecf-dbc1-4f75-913a-7cd9872c776f','س','2027-01-05',1,1799128800695,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"name\":1799128800677,\"date\":1799128800677}',14);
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
INSERT INTO `letterheads` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','3f317d46-ca9b-4394-ba02-410a38f444bf','س','',1799128800960,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"address\":1799128800946}',21);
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
INSERT INTO `litigants` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','e430b604-6660-46c3-a8ec-30d1afe95d48','28ed78c8-a67d-4cae-9617-b3e5460be037','س','other',1799128800443,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128800433,\"name\":1799128800433,\"capacity\":1799128800433}',8);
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
INSERT INTO `matters` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','55fa5312-68ff-4585-b203-bfa95e0c6338','45911650-f5ff-48a7-8755-da21ee22022c','س','',1799128801142,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128801130,\"title\":1799128801130}',27);
INSERT INTO `matters` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','befa374a-877a-4c77-be8b-a4d0c43cfd5c','45911650-f5ff-48a7-8755-da21ee22022c','س','',1799128801167,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128801153,\"title\":1799128801153}',28);
INSERT INTO `matters` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','de8e3b2c-9110-4e1e-a48c-c03e6810873c','45911650-f5ff-48a7-8755-da21ee22022c','س','',1799128801435,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128801418,\"title\":1799128801418}',34);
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
INSERT INTO `members` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','410ff061-322c-4c8e-b96e-365cebd0b1fd','منى الشريف','+201170352499','owner',1,1,'active',1799128800033,0);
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
INSERT INTO `messages` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','c823461e-b78e-44d7-b989-4bd05ec2cc23','45911650-f5ff-48a7-8755-da21ee22022c','س',NULL,'office',1799128800625,NULL,1799128800625,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128800598,\"text\":1799128800598,\"senderRole\":1799128800625,\"sentAt\":1799128800625,\"readAt\":1799128800625}',12);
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
INSERT INTO `notes` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','f5c6cf28-6beb-4276-bad0-0d00df3207af','28ed78c8-a67d-4cae-9617-b3e5460be037','س',1799128800494,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128800459,\"text\":1799128800459}',9);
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
INSERT INTO `offices` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','مكتب الميزان للمحاماة','2028-01-05',1799128800000,'153fc48e-696e-441c-957b-cc99f99bf6b4',34,2);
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
INSERT INTO `payments` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','ea4a6629-124e-4e0b-894f-482d95c4e9e8','28ed78c8-a67d-4cae-9617-b3e5460be037','2027-01-05',1.00,'',1799128801067,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128801056,\"date\":1799128801056,\"amount\":1799128801056}',25);
CREATE TABLE `portalCodes` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`officeId`,`clientId`),
  UNIQUE KEY `portalCodesByHash` (`codeHash`),
  CONSTRAINT `portalCodes_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `clients` (`officeId`, `id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `portalCodes` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','45911650-f5ff-48a7-8755-da21ee22022c','9ccec2d5bf24cf04a5ef5304e9a7fafee41c1750f3512160cfe551b9aee12f04');
CREATE TABLE `portalSessions` (
  `officeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lastUsedAt` bigint(20) NOT NULL,
  PRIMARY KEY (`officeId`,`clientId`,`id`),
  UNIQUE KEY `portalSessionsById` (`id`),
  CONSTRAINT `portalSessions_ibfk_1` FOREIGN KEY (`officeId`, `clientId`) REFERENCES `portalCodes` (`officeId`, `clientId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `portalSessions` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','45911650-f5ff-48a7-8755-da21ee22022c','39fdf4aa-db65-491c-a717-c61c5f415a40',1799128800209);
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
INSERT INTO `powerLinks` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','a93461db-b567-40c2-96f2-42ec741aa8cf','28ed78c8-a67d-4cae-9617-b3e5460be037','0fa8bf5c-1b15-4c7c-9c2d-184756f6a342',1799128800830,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128800804,\"powerId\":1799128800804}',17);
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
INSERT INTO `powers` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','0fa8bf5c-1b15-4c7c-9c2d-184756f6a342','45911650-f5ff-48a7-8755-da21ee22022c','1','',2026,'','litigation',1799128800787,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128800776,\"powerNumber\":1799128800776,\"powerYear\":1799128800776}',16);
INSERT INTO `powers` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','bd5682b8-58d1-46c1-af57-46989498864f','45911650-f5ff-48a7-8755-da21ee22022c','1','',2026,'','litigation',1799128800741,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128800727,\"powerNumber\":1799128800727,\"powerYear\":1799128800727}',15);
INSERT INTO `powers` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','da6b0a7b-e1d9-4723-b121-09d3a41987f0','45911650-f5ff-48a7-8755-da21ee22022c','1','',2026,'','litigation',1799128801358,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"clientId\":1799128801348,\"powerNumber\":1799128801348,\"powerYear\":1799128801348}',31);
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
INSERT INTO `pushDevices` VALUES ('811fc789-8796-4cc4-8ee2-a7baf22a67d4',1799128801922);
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
INSERT INTO `schemaversion` VALUES (1,'accounts','9cd5e9ab8a353d604a56c2c291bd0788','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (2,'sync','55745fafbd4496420e0570f42075516d','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (3,'cases','12dfb1cb7e189d6b14304fa6724fdb3b','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (4,'appointments','06eadf02449bbfcc55df0f739204ce43','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (5,'notifications','8da570313e8e561813495e2a7fa1aea7','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (6,'fees','6638741be17500a56eee53eef3d457c5','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (7,'matters','1e66ece2f17207e58218c8efd144a28b','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (9,'documents','e34dcfc785f28e472aa7202ab684ac83','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (10,'templates','96fc31b2216e5fb5cc792943e075afa7','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (11,'assistant-runs','5c031d0d105130a5bbd5e2818e9000a0','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (12,'messages','72d5d9f477edd5c0defd4077862a0b29','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (13,'portal','dcec8bf9707483c77f38101164f1e7a1','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (14,'profiles','1e17d3bff6834d2942085d0805af0956','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (15,'deadlines','9677461896a9d073b355d49964f7b443','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (16,'litigation','57640edcc6e3e29625a2921830b7cbf8','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (17,'imports','7b58f8c3af6fe2332f00a67e9261c599','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (18,'trash','80f07fce3bcef12407348a64feeb665c','2027-01-07 23:26:41');
INSERT INTO `schemaversion` VALUES (19,'file-deletions','16c7d2af6a55d25c5050ee604c0fd140','2027-01-07 23:26:41');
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
INSERT INTO `sessions` VALUES ('811fc789-8796-4cc4-8ee2-a7baf22a67d4','+201170352499','410ff061-322c-4c8e-b96e-365cebd0b1fd','password','Galaxy A15',1799128800048,1799128800048,NULL);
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
INSERT INTO `stageLinks` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','5c950cf6-50f7-4aef-9938-5d1b23649614','aa81c927-3c9b-4647-a2df-60d0913bdde4','28ed78c8-a67d-4cae-9617-b3e5460be037',1799128800880,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128800870,\"previousCaseId\":1799128800870}',19);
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
INSERT INTO `steps` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','14cbce8f-3fb4-4173-b429-8c41998df142','befa374a-877a-4c77-be8b-a4d0c43cfd5c','س',NULL,0,NULL,0,1799128801198,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"matterId\":1799128801182,\"title\":1799128801182}',29);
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
INSERT INTO `tasks` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','592750f8-8bbd-4bf6-bd4b-b279d4c77e3a','28ed78c8-a67d-4cae-9617-b3e5460be037','administrative','س',NULL,'2027-01-05',0,'','',NULL,NULL,NULL,NULL,'',NULL,1799128800924,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"caseId\":1799128800902,\"title\":1799128800902,\"dueDate\":1799128800902}',20);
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
INSERT INTO `templates` VALUES ('428b5437-bd11-4467-970c-a93ae34a6563','72441661-9d21-4cbe-98fd-8d985072a092','س','other','س',NULL,0,0,1799128800984,'410ff061-322c-4c8e-b96e-365cebd0b1fd',NULL,'{\"title\":1799128800970,\"kind\":1799128800970,\"body\":1799128800970}',22);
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
INSERT INTO `users` VALUES ('410ff061-322c-4c8e-b96e-365cebd0b1fd','+201170352499','منى الشريف','$argon2id$v=19$m=19456,t=2,p=1$Xv1fL9HEjZNACCIMaSJPew$JEsy4adLaL3rRzGvJgstPeAY+/e/WE5nXGBTxU4FvFU',1799128800033,'428b5437-bd11-4467-970c-a93ae34a6563');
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
