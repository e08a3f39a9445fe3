import { DEADLINE_RULE_IDS } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { uploadDocument } from '../support/documents';
import { CASE_DATA, FEE_DATA, MEMBERS, NOTE_DATA, OFFICE_DATA, SUBSCRIBED } from './refusals';

export const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

const date = '2027-01-05';
const dateTime = Date.parse(date);

/** Maps a resource to the members who may not read it, and to the fields of a valid record. */
export const RESOURCES = {
  clients: [OFFICE_DATA, () => ({ name: 'س' })],
  appointments: [OFFICE_DATA, () => ({ title: 'س', dateTime })],
  holidays: [OFFICE_DATA, () => ({ name: 'س', date })],
  letterheads: [OFFICE_DATA, () => ({ address: 'س' })],
  templates: [OFFICE_DATA, () => ({ title: 'س', kind: 'other', body: 'س' })],
  messages: [OFFICE_DATA, ({ clientId }) => ({ clientId, text: 'س' })],
  powers: [OFFICE_DATA, ({ clientId }) => ({ clientId, powerNumber: '1', powerYear: 2026 })],
  matters: [OFFICE_DATA, ({ clientId }) => ({ clientId, title: 'س' })],
  steps: [OFFICE_DATA, async (office) => ({ matterId: await createRecord(office, 'matters'), title: 'س' })],
  cases: [
    CASE_DATA,
    ({ clientId, assignedUids }) => ({ clientId, assignedUids, court: 'س', level: 'other' }),
  ],
  litigants: [CASE_DATA, ({ caseId }) => ({ caseId, name: 'س', capacity: 'other' })],
  hearings: [CASE_DATA, ({ caseId }) => ({ caseId, dateTime })],
  documents: [CASE_DATA, ({ clientId, caseId }) => ({ clientId, caseId, title: 'س' })],
  deadlines: [CASE_DATA, ({ caseId }) => ({ caseId, ruleId: DEADLINE_RULE_IDS[0], triggerDate: date })],
  tasks: [CASE_DATA, ({ caseId }) => ({ caseId, title: 'س', dueDate: date })],
  powerLinks: [
    CASE_DATA,
    async (office) => ({ caseId: office.caseId, powerId: await createRecord(office, 'powers') }),
  ],
  stageLinks: [
    CASE_DATA,
    async (office) => ({ caseId: await createRecord(office, 'cases'), previousCaseId: office.caseId }),
  ],
  notes: [NOTE_DATA, ({ caseId }) => ({ caseId, text: 'س' })],
  fees: [FEE_DATA, async (office) => ({ caseId: await createRecord(office, 'cases'), agreed: 1 })],
  payments: [FEE_DATA, ({ caseId }) => ({ caseId, date, amount: 1 })],
  expenses: [FEE_DATA, ({ caseId }) => ({ caseId, date, amount: 1 })],
};

async function createNewRecordChange(office, resource) {
  const [, createFields] = RESOURCES[resource];
  const fields = await createFields(office);
  return office.owner.createChange(resource, resource === 'fees' ? fields.caseId : randomUUID(), fields);
}

/** Returns the id of a new record of the owner's. */
export async function createRecord(office, resource) {
  const { id, fields } = await createNewRecordChange(office, resource);
  if (resource === 'documents') await uploadDocument(office.owner, { id, ...fields }, JPEG_BYTES);
  else await office.owner.createRecord(resource, fields, id);
  return id;
}

function createResourceRows([resource, [dataRefusals]]) {
  const itemRefusals = { ...MEMBERS, ...dataRefusals, otherOwner: 404 };
  // A list leaves out the cases that a lawyer is not assigned, and is refused only for a missing flag.
  const { unassignedLawyer, ...flagRefusals } = dataRefusals;
  const hasParent = !['clients', 'appointments', 'holidays', 'letterheads', 'templates'].includes(resource);

  return {
    [`GET /${resource}`]: { status: 200, refusals: { ...MEMBERS, ...flagRefusals } },
    [`GET /${resource}/:id`]: { status: 200, refusals: itemRefusals, resource },
    [`POST /${resource}`]: {
      status: 201,
      refusals: {
        ...MEMBERS,
        ...SUBSCRIBED,
        // A lawyer is assigned to any case that they create.
        ...(resource !== 'cases' && dataRefusals),
        ...(hasParent && { otherOwner: 422 }),
      },
      createInput: async (office) => ({ body: await createNewRecordChange(office, resource) }),
    },
    [`PATCH /${resource}/:id`]: {
      status: 200,
      refusals: { ...itemRefusals, ...SUBSCRIBED },
      resource,
      createInput: ({ owner }) => ({ body: owner.createChange(resource, undefined, { deletedAt: null }) }),
    },
    [`DELETE /${resource}/:id`]: {
      status: 204,
      refusals: { ...itemRefusals, ...SUBSCRIBED },
      resource,
      createInput: ({ server }) => ({ query: { changeId: randomUUID(), timestamp: server.clock.getTime() } }),
    },
  };
}

export const RECORD_ROWS = Object.assign({}, ...Object.entries(RESOURCES).map(createResourceRows));
