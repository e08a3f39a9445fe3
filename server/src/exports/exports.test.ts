import { hasResult, RESOURCE_NAMES } from '@dosseh/domain';
import { buffer as readToBuffer } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/node';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { signInMember } from '../../../dev/seed/officeFixtures';
import { seedSampleOffice } from '../../../dev/seed/sampleOffice';
import { createPdfBytes, uploadDocument } from '../../../tests/support/documents';
import { importFile } from '../../../tests/support/imports';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createOwner();
});
afterAll(server.close);

const exportWorkbook = async (caller) => (await caller.sendRequest('GET', '/exports/workbook')).bytes;

async function listCells(caller) {
  return (await readXlsxFile(await exportWorkbook(caller))).flatMap(({ data }) => data.flat());
}

async function readZip(bytes) {
  const archive = await fromBufferPromise(bytes);
  const contents = {};
  for await (const entry of archive.eachEntry()) {
    contents[entry.fileName] = await readToBuffer(await archive.openReadStreamPromise(entry));
  }
  return contents;
}

/** Returns each client with their cases, opponents and next hearings, without what belongs to one office. */
async function describeOffice(caller) {
  const resources = ['clients', 'cases', 'litigants', 'hearings'];
  const [clients, cases, litigants, hearings] = await Promise.all(
    resources.map((name) => caller.listRecords(name)),
  );
  const describeRecords = (records, describeChildren = (_id) => []) =>
    records
      .map(
        ({
          id,
          clientId,
          caseId,
          createdAt,
          createdBy,
          updatedAt,
          assignedUids,
          feesShared,
          portalEnabled,
          ...fields
        }) => ({
          ...fields,
          children: describeChildren(id),
        }),
      )
      .sort((first, second) => (JSON.stringify(first) < JSON.stringify(second) ? -1 : 1));
  const caseChildren = [...litigants, ...hearings.filter((hearing) => !hasResult(hearing))];
  return describeRecords(clients, (clientId) =>
    describeRecords(
      cases.filter((courtCase) => courtCase.clientId === clientId),
      (caseId) => describeRecords(caseChildren.filter((child) => child.caseId === caseId)),
    ),
  );
}

async function expectEqualAfterImport(caller) {
  const newOwner = await server.createOwner();
  expect((await importFile(newOwner, await exportWorkbook(caller))).body).toMatchObject({
    status: 'completed',
  });
  expect(await describeOffice(newOwner)).toEqual(await describeOffice(caller));
}

describe('the workbook of the sample office', async () => {
  const { members } = await seedSampleOffice(server.context);
  const sampleOwner = server.createCaller((await signInMember(server.context, members.owner)).token);

  it('holds every record of every resource', async () => {
    const cells = new Set(await listCells(sampleOwner));
    const records = (
      await Promise.all(RESOURCE_NAMES.map((resource) => sampleOwner.listRecords(resource)))
    ).flat();
    expect(records.filter(({ id }) => !cells.has(id))).toEqual([]);
  });

  it('gives a new office equal clients, cases, opponents and next hearings', () =>
    expectEqualAfterImport(sampleOwner));

  it('adds nothing to its own office', async () => {
    const { body } = await importFile(sampleOwner, await exportWorkbook(sampleOwner));
    expect(body.counts).toEqual({ clients: 0, cases: 0, litigants: 0, hearings: 0 });
  });
});

describe('the workbook', () => {
  it('carries clients with the same name, unfiled cases and unusual values to a new office unchanged', async () => {
    await owner.createRecord('clients', {
      name: 'الإجمالي',
      address: 'سطر  أول\nسطر ثانٍ',
      nationalId: '29000000000000',
    });
    await owner.createRecord('clients', { name: '=1+1 & <b> _x0041_', address: '-' });
    const { clientId } = await owner.createCase({ caseNumber: '', caseYear: null });
    await owner.createCase({ clientId, caseNumber: '', caseYear: null });
    const { id: caseId } = await owner.createCase({ caseNumber: '012/2025', caseYear: 26, court: 'النقض' });
    await owner.createRecord('hearings', {
      caseId,
      dateTime: Date.parse('2037-05-02T06:00:12.345Z'),
      rollNumber: 7,
    });
    await owner.createRecord('hearings', {
      caseId,
      dateTime: Date.parse('2037-05-01T21:00Z'),
      reminderMinutes: 0,
    });
    await expectEqualAfterImport(owner);
  });

  it('keeps a formula, a mobile and a national ID as text', async () => {
    await owner.createRecord('clients', {
      name: '=HYPERLINK("x")',
      mobile: '01000000123',
      nationalId: '28503120101234',
    });
    expect(await listCells(owner)).toEqual(
      expect.arrayContaining(['=HYPERLINK("x")', '01000000123', '28503120101234']),
    );
    expect(String((await readZip(await exportWorkbook(owner)))['xl/worksheets/sheet1.xml'])).not.toContain(
      '<f>',
    );
  });

  it('is right-to-left on every sheet', async () => {
    const sheets = Object.entries(await readZip(await exportWorkbook(owner))).filter(([path]) =>
      /sheet\d+\.xml$/.test(path),
    );
    expect(new Set(sheets.map(([, xml]) => String(xml).includes('rightToLeft="1"')))).toEqual(
      new Set([true]),
    );
  });

  it("splits a text that is longer than Excel's limit for a cell", async () => {
    await owner.createRecord('templates', { title: 'عقد', kind: 'other', body: 'ب'.repeat(40_000) });
    const parts = (await listCells(owner)).filter((cell) => String(cell).startsWith('ببب'));
    expect(parts.map((part) => part.length)).toEqual([32_767, 7233]);
  });

  it('leaves out deleted records, their children and other offices', async () => {
    const [deletedCase, foreignCase] = [
      await owner.createCase(),
      await (await server.createOwner()).createCase(),
    ];
    await owner.deleteRecord('clients', deletedCase.clientId);
    const hiddenIds = [deletedCase.clientId, deletedCase.id, foreignCase.id];
    expect((await listCells(owner)).filter((cell) => hiddenIds.includes(cell))).toEqual([]);
  });
});

describe('a streamed workbook', () => {
  /** Awaits `beforeQuery` before each query of `hearings` in a transaction. */
  function interceptHearingQueries(beforeQuery) {
    const { database } = server.context;
    const { runTransaction } = database;
    const wrapMethod = ([name, method]) => [
      name,
      async (officeId, resource, ...args) => {
        if (resource === 'hearings') await beforeQuery();
        return method(officeId, resource, ...args);
      },
    ];
    const spy = vi.spyOn(database, 'runTransaction').mockImplementation((work) =>
      runTransaction((repositories) =>
        work({
          ...repositories,
          records: Object.fromEntries(Object.entries(repositories.records).map(wrapMethod)),
        }),
      ),
    );
    onTestFinished(() => spy.mockRestore());
  }

  it.each(['/exports/workbook', '/exports/archive'])(
    '%s responds before the hearings are read',
    async (path) => {
      let hasHeaders = false;
      interceptHearingQueries(() => vi.waitUntil(() => hasHeaders, 10_000));
      const response = await fetch(server.url + path, {
        headers: { Authorization: `Bearer ${owner.token}` },
      });
      hasHeaders = true;
      await response.arrayBuffer();
      expect(response.status).toBe(200);
    },
  );

  it('aborts the response when a query fails', async () => {
    interceptHearingQueries(() => Promise.reject(new Error('Connection lost')));
    await expect(exportWorkbook(owner)).rejects.toThrow();
  });

  it('lists the hearings by date across pages', async () => {
    const { id: caseId } = await owner.createCase();
    const labels = Array.from({ length: 1200 }, (_, index) => `جلسة ${index}`);
    const changes = labels.map((requiredAction, index) =>
      owner.createChange('hearings', crypto.randomUUID(), {
        caseId,
        requiredAction,
        dateTime: Date.UTC(2037, 0, index),
      }),
    );
    while (changes.length > 0) await owner.pushChanges(changes.splice(0, 300));
    expect((await listCells(owner)).filter((cell) => /^جلسة \d/.test(String(cell)))).toEqual(labels);
  });
});

describe('the archive', () => {
  it('holds the workbook and each document, under its client and case and with a name of its own', async () => {
    const { id: caseId, clientId } = await owner.createCase({ caseNumber: '12/ب' });
    const sameNameClient = await owner.createRecord('clients', { name: 'أحمد عبد الله منصور' });
    await uploadDocument(owner, { clientId, caseId, title: 'عقد' }, createPdfBytes('first'));
    await uploadDocument(owner, { clientId, caseId, title: 'عقد' }, createPdfBytes('second'));
    await uploadDocument(owner, { clientId: sameNameClient.id, title: '../بطاقة' }, createPdfBytes('third'));

    expect(await readZip((await owner.sendRequest('GET', '/exports/archive')).bytes)).toEqual({
      'بيانات المكتب.xlsx': expect.any(Buffer),
      'المستندات/أحمد عبد الله منصور/12-ب لسنة 2026 مدني كلي/عقد.pdf': createPdfBytes('first'),
      'المستندات/أحمد عبد الله منصور/12-ب لسنة 2026 مدني كلي/عقد (2).pdf': createPdfBytes('second'),
      'المستندات/أحمد عبد الله منصور (2)/-بطاقة.pdf': createPdfBytes('third'),
    });
  });

  it('aborts the response when a file cannot be read', async () => {
    const { body } = await uploadDocument(owner, { clientId: (await owner.createCase()).clientId });
    await server.context.fileStorage.deleteFile(body.storagePath);
    await expect(owner.sendRequest('GET', '/exports/archive')).rejects.toThrow();
  });
});

describe.each(['/exports/workbook', '/exports/archive'])('%s', (path) => {
  it('works after the subscription has expired', async () => {
    await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
    expect((await owner.sendRequest('GET', path)).status).toBe(200);
  });

  it.each(['lawyer', 'secretary'])('is closed to a %s', async (role) => {
    const member = await server.addMember(owner, role);
    expect((await member.sendRequest('GET', path)).body.code).toBe('owner_required');
  });
});
