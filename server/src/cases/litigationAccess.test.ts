import { afterAll, describe, expect, it } from 'vitest';
import { signInClient } from '../../../tests/support/portalFixtures';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
afterAll(server.close);

const owner = await server.createOwner();
const assignedLawyer = await server.addMember(owner, 'lawyer');
const otherLawyer = await server.addMember(owner, 'lawyer');
const client = await signInClient(owner);
const { id: previousCaseId } = await owner.createCase({ clientId: client.id });
const { id: caseId } = await owner.createCase({ clientId: client.id, assignedUids: [assignedLawyer.uid] });
const power = await owner.createRecord('powers', {
  clientId: client.id,
  powerNumber: '4821',
  powerYear: 2026,
});

describe.each([
  ['deadlines', { ruleId: 'civil_appeal', triggerDate: '2027-01-10', overrideDate: '2027-02-18' }],
  ['tasks', { title: 'معاينة', taskKind: 'expert_session', dueDate: '2027-04-30', sessionTime: '11:00' }],
  ['powerLinks', { powerId: power.id }],
  ['stageLinks', { previousCaseId }],
])('a record of %s', async (resource, fields) => {
  const { id } = await owner.createRecord(resource, { ...fields, caseId });

  it("reaches the case's lawyer", async () => {
    expect((await assignedLawyer.pullPage()).records[resource]).toMatchObject([{ id, ...fields }]);
  });

  it('is withheld from another lawyer', async () => {
    expect((await otherLawyer.getRecord(resource, id)).status).toBe(403);
    expect((await otherLawyer.pullPage()).text).not.toContain(id);
  });

  it('is withheld from the portal', async () => {
    const { text } = await client.getSnapshot();
    expect(text).toContain(caseId);
    expect(text).not.toContain(id);
    expect((await client.getRecord(resource, id)).status).toBe(401);
  });
});
