import { DAY_MS, HOUR_MS } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { FakeCoreServices } from '../../dev/standIns/app/FakeCoreServices';
import { ApiClient } from '../../src/services/api/apiClient';
import { sendReadMark } from '../../src/services/api/notificationApi';
import { markContactRequestsRead } from '../../src/services/api/profileApi';
import { publishProfile } from '../support/accountFixtures';
import { NODE_TRANSPORTS } from '../support/nodeTransports';
import { startTestServer } from '../support/testServer';

const INBOXES = [
  {
    path: '/notifications',
    newestCount: 50,
    insertItem: ({ notifications }, { officeId, uid }, item) =>
      notifications.saveNotification(
        { officeId, uid },
        { ...item, payload: { kind: 'message', officeId, clientId: item.id } },
      ),
    markRead: (api, items) => sendReadMark(api, items[0].createdAt, undefined),
  },
  {
    path: '/contact-requests',
    newestCount: 500,
    insertItem: ({ contactRequests }, { uid }, item) =>
      contactRequests.insertRequest(uid, { ...item, name: 'هالة', mobile: '+201000000123', text: 'استشارة' }),
    markRead: (api, items) =>
      markContactRequestsRead(
        api,
        items.map(({ id }) => id),
      ),
  },
];

describe.each(['mysql', 'memory'])('on %s', (databaseKind) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer(databaseKind);
  });
  afterAll(() => server.close());

  describe.each(INBOXES)(
    '$path with more than $newestCount items',
    ({ path, newestCount, insertItem, markRead }) => {
      let owner, api, items;
      const listItems = async () => (await owner.sendRequest('GET', path)).body.items;
      const toReadItem = ({ id }) => ({ id, readAt: expect.any(Number) });

      beforeEach(async () => {
        owner = await server.createOwner();
        api = new ApiClient(new FakeCoreServices(server.url, NODE_TRANSPORTS), { token: owner.token });
        await publishProfile(owner);
        const now = server.clock.getTime();
        items = Array.from({ length: newestCount + 1 }, (_, index) => ({
          id: randomUUID(),
          createdAt: now - index,
          readAt: null,
        }));
        await server.context.database.runTransaction(async (repositories) => {
          for (const item of items) await insertItem(repositories, owner, item);
        });
      });

      it('lists every unread item, newest first', async () => {
        server.clock.advanceTime(30 * DAY_MS);
        expect(await listItems()).toMatchObject(items);
      });

      it('lists every item for a day after its read mark', async () => {
        await markRead(api, items);
        server.clock.advanceTime(23 * HOUR_MS);
        expect(await listItems()).toMatchObject(items.map(toReadItem));
      });

      it('then lists only the newest', async () => {
        await markRead(api, items);
        server.clock.advanceTime(DAY_MS);
        expect(await listItems()).toMatchObject(items.slice(0, newestCount).map(toReadItem));
      });
    },
  );
});
