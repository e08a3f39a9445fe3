import { deriveId } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { writeEdits } from '../../seed/officeFixtures';
import { getSampleId } from '../../seed/seedContext';
import type { Scene, SceneDriver } from '../scene';
import { openPortal } from './portal';

const CLIENT_NAME = 'الشركة المصرية العربية الدولية للاستثمار العقاري والتنمية السياحية واستصلاح الأراضي';
const OPPONENT_NAME = 'رئيس مجلس إدارة الهيئة العامة لمشروعات التعمير والتنمية الزراعية بصفته';
const COURT_NAME = 'محكمة القاهرة الجديدة الابتدائية، مأمورية التجمع الخامس والشروق ومدينة بدر الكلية';
const OFFICE_NAME = 'مؤسسة المستشار عبد الرحمن عبد المقصود وشركاه للمحاماة والاستشارات والتحكيم الدولي';
const DOCUMENT_TITLE = 'صورة رسمية من تقرير لجنة الخبراء الثلاثية المودع في الدعوى ومحاضر الأعمال والمعاينة';
const CASE_TITLE = /^١٢٤٥ لسنة/;

async function writeLongNames({ seed: { context, members } }: SceneDriver): Promise<void> {
  const { offices } = context.database;
  const office = await offices.findOffice(members.owner.officeId);
  if (office === undefined) throw new Error(`No office has officeId ${members.owner.officeId}`);
  const version = office.version + 1;
  await offices.saveOffice({ ...office, name: OFFICE_NAME, version, detailsVersion: version });
  const caseId = getSampleId('construction');
  await writeEdits(context, members.owner, [
    { resource: 'clients', id: getSampleId('ahmed'), fields: { name: CLIENT_NAME } },
    {
      resource: 'cases',
      id: caseId,
      fields: { court: COURT_NAME, classification: 'مدني كلي حكومة وتعويضات' },
    },
    {
      resource: 'litigants',
      id: randomUUID(),
      fields: { caseId, name: OPPONENT_NAME, capacity: 'defendant' },
    },
    { resource: 'documents', id: deriveId('receipt.jpeg', 'sample'), fields: { title: DOCUMENT_TITLE } },
  ]);
}

function createScene(name: string, ...controlNames: (string | RegExp)[]): Scene {
  return {
    name,
    navigate: async (driver) => {
      await writeLongNames(driver);
      await driver.waitForText(CLIENT_NAME);
      await driver.tapControls(...controlNames);
    },
  };
}

export const SCENES: Scene[] = [
  { ...createScene('long-home'), height: 1400 },
  createScene('long-client-list', 'الموكلون'),
  createScene('long-client-detail', 'الموكلون', CLIENT_NAME),
  createScene('long-thread', 'الموكلون', CLIENT_NAME, 'الرسائل'),
  { ...createScene('long-case-list', 'القضايا'), height: 1400 },
  { ...createScene('long-case-documents', CASE_TITLE, 'المستندات'), height: 1400 },
  createScene('long-document', CASE_TITLE, 'المستندات', DOCUMENT_TITLE),
  createScene('long-more', 'المزيد'),
  {
    name: 'long-portal',
    login: 'nobody',
    navigate: async (driver) => {
      await writeLongNames(driver);
      await openPortal(driver);
    },
  },
];
