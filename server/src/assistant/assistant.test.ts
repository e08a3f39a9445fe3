import { fromCairoTime, MAX_ASSISTANT_INPUT_LENGTH } from '@dosseh/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { renderPdf } from '../../../dev/renderPdf';
import { uploadDocument } from '../../../tests/support/documents';
import { startTestServer } from '../../../tests/support/testServer';
import { LanguageModelError } from '../gateways/languageModelGateway';

const DAILY_QUOTA = 3;

let server;
let owner;
beforeAll(async () => {
  server = await startTestServer();
  server.context.settings.assistantDailyQuota = DAILY_QUOTA;
});
beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-01-14', '23:00'));
  server.languageModel.requests.length = 0;
  owner = await server.createOwner();
});
afterAll(() => server.close());

function runAssistant(caller, body = {}) {
  return caller.sendRequest('POST', '/assistant/run', { task: 'summarize', text: 'وقائع', ...body });
}

async function dumpDatabase() {
  const tableNames = (await server.runSql('SHOW TABLES')).flatMap(Object.values);
  return JSON.stringify(await server.runSql('SELECT * FROM ??;'.repeat(tableNames.length), tableNames));
}

describe('POST /assistant/run', () => {
  it('stores the run, and neither stores nor logs its input or output', async () => {
    const reply = { text: 'secret-output', isComplete: false };
    server.languageModel.queuedOutcomes.push(reply);

    expect(await runAssistant(owner, { text: 'secret-input' })).toMatchObject({ status: 200, body: reply });

    const { officeId, uid } = owner;
    expect(await server.runSql('SELECT * FROM assistantRuns WHERE officeId = ?', [officeId])).toEqual([
      {
        officeId,
        uid,
        id: expect.any(String),
        task: 'summarize',
        inputChars: 12,
        createdAt: expect.any(Number),
      },
    ]);
    expect(await dumpDatabase()).not.toMatch(/secret-(in|out)put/);
    expect(server.logLines.join('')).toContain('/assistant/run');
    expect(server.logLines.join('')).not.toMatch(/secret-(in|out)put/);
  });

  it.each([
    [413, { text: 'ن'.repeat(MAX_ASSISTANT_INPUT_LENGTH + 1) }],
    [422, { text: ' ' }],
    [422, { task: 'translate' }],
  ])('refuses invalid input %# with %i and calls no provider', async (status, body) => {
    expect((await runAssistant(owner, body)).status).toBe(status);
    expect(server.languageModel.requests).toEqual([]);
  });

  it('needs a session', async () => {
    expect((await runAssistant(server.createCaller())).status).toBe(401);
  });

  it('needs a subscription', async () => {
    await server.updateOffice(owner, { subscriptionUntil: '2027-01-01' });
    expect((await runAssistant(owner)).status).toBe(402);
  });

  it("answers a provider's failure with 502, logs its code and refunds the run", async () => {
    for (let count = 0; count < DAILY_QUOTA; count++) {
      server.languageModel.queuedOutcomes.push(new LanguageModelError('unavailable', '401 invalid_api_key'));
      expect((await runAssistant(owner)).status).toBe(502);
    }
    expect(server.logLines.join('')).toContain('401 invalid_api_key');
    expect((await runAssistant(owner)).status).toBe(200);
  });
});

describe('the daily quota', () => {
  let statuses;
  beforeEach(async () => {
    const secretary = await server.addMember(owner, 'secretary');
    const responses = await Promise.all(
      [owner, secretary, owner, secretary].map((caller) => runAssistant(caller)),
    );
    statuses = responses.map(({ status }) => status).sort();
  });

  it('is shared by concurrent members', () => {
    expect(statuses).toEqual([200, 200, 200, 429]);
  });

  it('does not affect another office', async () => {
    expect((await runAssistant(await server.createOwner())).status).toBe(200);
  });

  it('renews at midnight in Cairo', async () => {
    server.clock.setTime(fromCairoTime('2027-01-15', '00:01'));
    expect((await runAssistant(owner)).status).toBe(200);
  });
});

describe('a document as a source', () => {
  let pdf;
  let documentId;
  beforeAll(async () => {
    pdf = await renderPdf('<p>The fees of the case are due in March.</p>');
  });
  beforeEach(async () => {
    const { id: caseId, clientId } = await owner.createCase();
    documentId = (await uploadDocument(owner, { clientId, caseId, containsFees: true }, pdf)).body.id;
  });

  it('is read without calling the provider', async () => {
    const { body } = await owner.sendRequest('GET', `/assistant/documents/${documentId}`);
    expect(body).toEqual({ kind: 'text', text: 'The fees of the case are due in March.' });
    expect(server.languageModel.requests).toEqual([]);
  });

  it('reaches the provider as images when the request names it', async () => {
    await runAssistant(owner, { pagesDocumentId: documentId });
    expect(server.languageModel.requests[0].imageUrls).toEqual([
      expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//),
    ]);
  });

  it.each([
    ['an unassigned lawyer', 403, () => server.addMember(owner, 'lawyer', { canSeeFees: true })],
    [
      'a secretary without canSeeFees',
      403,
      () => server.addMember(owner, 'secretary', { canSeeFees: false }),
    ],
    ['another office', 404, () => server.createOwner()],
  ])('is refused to %s', async (_description, status, createCaller) => {
    const caller = await createCaller();
    expect((await caller.sendRequest('GET', `/assistant/documents/${documentId}`)).status).toBe(status);
    expect((await runAssistant(caller, { pagesDocumentId: documentId })).status).toBe(status);
    expect(server.languageModel.requests).toEqual([]);
  });
});

describe('a draft saved as a template', () => {
  it.each([
    [{ canSeeFees: false, canSeeNotes: false }, ['open']],
    [{ canSeeFees: true, canSeeNotes: false }, ['fees', 'open']],
    [{ canSeeFees: false, canSeeNotes: true }, ['notes', 'open']],
  ])('reaches an unassigned lawyer with %o only within those flags', async (flags, expectedTitles) => {
    const lawyer = await server.addMember(owner, 'lawyer', flags);
    const { id: caseId } = await owner.createCase();
    const restrictions = {
      open: {},
      fees: { containsFees: true },
      notes: { containsNotes: true },
      case: { caseId },
    };
    for (const [title, fields] of Object.entries(restrictions)) {
      await owner.createRecord('templates', { title, kind: 'other', body: 'نص', ...fields });
    }
    const { records } = await lawyer.pullPage();
    expect(records.templates.map(({ title }) => title).sort()).toEqual(expectedTitles);
  });
});
