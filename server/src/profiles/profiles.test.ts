import { parseProfileLink } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { createMobile, startTestServer } from '../../../tests/support/testServer';

const FIELDS = {
  enabled: true,
  displayName: 'كريم عبد الحميد',
  bio: 'مقيَّد منذ 2012',
  specialties: ['مدني'],
  courts: ['محكمة النقض'],
};
const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

describe.each(DATABASE_KINDS)('a public profile on %s', async (kind) => {
  const server = await startTestServer(kind);
  const visitor = server.createCaller();
  let owner;
  let lawyer;

  beforeEach(async () => {
    owner = await server.createOwner();
    lawyer = await server.addMember(owner, 'lawyer');
  });
  afterAll(server.close);

  const putProfile = (fields = {}, caller = lawyer) =>
    caller.sendRequest('PUT', `/profiles/${lawyer.uid}`, { ...FIELDS, ...fields });
  const listRequests = async (member) => (await member.sendRequest('GET', '/contact-requests')).body.items;
  const listPhotoKeys = () => server.context.fileStorage.blobStore.listKeys(`profiles/${lawyer.uid}/`);

  function putPhoto(bytes = JPEG_BYTES) {
    const form = new FormData();
    form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpeg');
    return lawyer.sendRequest('PUT', `/profiles/${lawyer.uid}/photo`, form);
  }

  function visitProfile(uid = lawyer.uid) {
    const paths = [`/lawyers/${uid}`, `/profiles/${uid}`, `/profiles/${uid}/photo`];
    return Promise.all(paths.map((path) => visitor.sendRequest('GET', path)));
  }

  const listStatuses = async (uid?) => (await visitProfile(uid)).map(({ status }) => status);

  function postRequest(fields = {}) {
    const request = {
      id: randomUUID(),
      name: 'سامية',
      mobile: '٠١٠٠ ٠٠٠ ٠١٢٣',
      text: 'أريد موعدًا',
      ...fields,
    };
    return visitor.sendRequest('POST', `/profiles/${lawyer.uid}/contact-requests`, request);
  }

  it('is off by default, even with a photo', async () => {
    expect((await putPhoto()).body.enabled).toBe(false);
    expect(await listStatuses()).toEqual([404, 404, 404]);
  });

  it('gives a visitor the page, the JSON and the photo, and no other data', async () => {
    await putPhoto();
    await putProfile();
    const [page, json, photo] = await visitProfile();
    const { enabled, ...publicFields } = FIELDS;
    expect(json.body).toEqual({
      ...publicFields,
      uid: lawyer.uid,
      photoUrl: expect.stringContaining('/photo'),
    });
    expect(photo.bytes).toEqual(JPEG_BYTES);
    expect(page.text).toMatch(/<html lang="ar" dir="rtl">.*كريم عبد الحميد.*محكمة النقض/s);
    expect(page.text).not.toContain(lawyer.mobile.slice(3));
  });

  it('links the page to the app', async () => {
    await putProfile();
    const [page] = await visitProfile();
    expect(parseProfileLink(/href="(.+?)"/.exec(page.text)[1])).toBe(lawyer.uid);
  });

  it('keeps typed markup as text', async () => {
    const markup = '</title><script>alert(1)</script>';
    await putProfile({ displayName: markup, bio: markup, specialties: [markup], courts: [markup] });
    const [page] = await visitProfile();
    expect(page.text).toContain('alert(1)');
    expect(page.text).not.toContain('<script>');
  });

  it.each([
    ['it is turned off', () => putProfile({ enabled: false })],
    [
      'it is turned off after the subscription has expired',
      () =>
        server
          .updateOffice(owner, { subscriptionUntil: '2020-01-01' })
          .then(() => putProfile({ enabled: false })),
    ],
    ['the lawyer is removed', () => owner.sendRequest('DELETE', `/members/${lawyer.uid}`)],
  ])('gives 404 everywhere once %s', async (_name, turnOff) => {
    await putProfile();
    await putPhoto();
    await turnOff();
    expect([...(await listStatuses()), (await postRequest()).status]).toEqual([404, 404, 404, 404]);
  });

  it('gives 404 for a mistyped link', async () => {
    expect(await listStatuses('كريم')).toEqual([404, 404, 404]);
  });

  it('cannot be edited by the owner', async () => {
    expect((await putProfile({}, owner)).status).toBe(403);
  });

  it.each(['اتصل ٠١٠٠ ٠٠٠ ٠١٢٣', '+20 100-000-0123', '01000000123 - 01100000123'])(
    'refuses the mobile number in %s',
    async (bio) => {
      expect((await putProfile({ bio })).body.errors).toEqual([{ field: 'bio', code: 'contains_mobile' }]);
    },
  );

  it.each([
    [422, Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    [413, Buffer.concat([JPEG_BYTES], 1024 * 1024 + 1)],
  ])('refuses an unsuitable photo with %i and stores nothing', async (status, bytes) => {
    expect((await putPhoto(bytes)).status).toBe(status);
    expect(await listPhotoKeys()).toEqual([]);
  });

  it('leaves no file of a replaced or deleted photo', async () => {
    await putPhoto();
    await putPhoto();
    expect(await listPhotoKeys()).toHaveLength(1);
    await lawyer.sendRequest('DELETE', `/profiles/${lawyer.uid}/photo`);
    expect(await listPhotoKeys()).toEqual([]);
  });

  describe('a contact request', () => {
    beforeEach(async () => {
      await putProfile();
    });

    it('reaches that lawyer alone, once', async () => {
      const id = randomUUID();
      await postRequest({ id });
      await postRequest({ id });
      expect(await listRequests(lawyer)).toMatchObject([{ id, mobile: '+201000000123', readAt: null }]);
      expect(await listRequests(owner)).toEqual([]);
      expect(server.push.sends.filter(({ payload }) => payload.requestId === id)).toMatchObject([
        { uids: [lawyer.uid] },
      ]);
    });

    it('is marked as read', async () => {
      await lawyer.sendRequest('POST', '/contact-requests/read', { ids: [(await postRequest()).body.id] });
      expect(await listRequests(lawyer)).toMatchObject([{ readAt: expect.any(Number) }]);
    });

    it('is deleted by that lawyer alone', async () => {
      const path = `/contact-requests/${(await postRequest()).body.id}`;
      await owner.sendRequest('DELETE', path);
      expect(await listRequests(lawyer)).toHaveLength(1);
      await lawyer.sendRequest('DELETE', path);
      expect(await listRequests(lawyer)).toEqual([]);
    });

    it.each([
      [3, 'mobile', () => '01000000123'],
      [20, 'address', createMobile],
    ])('is limited to %i an hour from one %s', async (limit, _name, getMobile) => {
      for (let index = 0; index < limit; index += 1) await postRequest({ mobile: getMobile() });
      expect((await postRequest({ mobile: getMobile() })).status).toBe(429);
      expect(await listRequests(lawyer)).toHaveLength(limit);
    });
  });
});
